import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Section } from '@/shared/components/Section';

const COLLAPSED_KEYWORD_COUNT = 18;

interface KeywordListProps {
  title: string;
  description: string;
  keywords: readonly string[];
}

/** Read-only keywords. */
export function KeywordList({ title, description, keywords }: KeywordListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleKeywords = isExpanded ? keywords : keywords.slice(0, COLLAPSED_KEYWORD_COUNT);
  return (
    <Section title={title} description={description}>
      <View className="flex-row flex-wrap gap-1.5">
        {visibleKeywords.map((keyword, index) => (
          <View key={index} className="max-w-full rounded-xl bg-muted px-2.5 py-1.5">
            <AppText variant="secondary" color="text">
              {keyword}
            </AppText>
          </View>
        ))}
      </View>
      {visibleKeywords.length < keywords.length && (
        <Button
          label={`Show all ${keywords.length}`}
          accessibilityLabel={`Show all ${keywords.length} ${title.toLowerCase()}`}
          variant="text"
          size="small"
          className="-ml-4 self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
