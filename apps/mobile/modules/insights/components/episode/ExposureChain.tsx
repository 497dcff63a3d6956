import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ChainEntry } from '@/domain/signals';
import type { Trigger } from '@/domain/triggers';

import { ChainConnector } from './ChainConnector';
import { ChainNode } from './ChainNode';

interface ExposureChainProps {
  entries: ChainEntry[];
  trigger: Trigger;
  babyName: string;
}

export function ExposureChain({ entries, trigger, babyName }: ExposureChainProps): ReactNode {
  return (
    <View>
      {entries.map((entry, index) => {
        const nextEntry = entries[index + 1];
        return (
          <Fragment key={entry.record.id}>
            <ChainNode entry={entry} trigger={trigger} babyName={babyName} />
            {nextEntry && <ChainConnector source={entry} target={nextEntry} />}
          </Fragment>
        );
      })}
    </View>
  );
}
