import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Chip, ChipGroup } from '@/shared/components/Chip';
import { TextField } from '@/shared/forms/TextField';

import type { SymptomControl } from '../hooks/useSymptomEditor';

interface OptionalFieldsProps {
  control: SymptomControl;
}

/** Duration and note, which stay folded into chips until they have a value or are added. */
export function OptionalFields({ control }: OptionalFieldsProps): ReactNode {
  const { defaultValues } = useFormState({ control });
  const [isDurationAdded, setIsDurationAdded] = useState(false);
  const [isNoteAdded, setIsNoteAdded] = useState(false);
  const isDurationVisible = isDurationAdded || Boolean(defaultValues?.durationMin);
  const isNoteVisible = isNoteAdded || Boolean(defaultValues?.note);
  return (
    <>
      {isDurationVisible && (
        <TextField
          control={control}
          name="durationMin"
          label="Duration"
          annotation="in minutes"
          placeholder="How long it lasted"
          inputMode="numeric"
          autoFocus={isDurationAdded}
        />
      )}
      {isNoteVisible && (
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Anything you want to remember"
          multiline
          autoFocus={isNoteAdded}
        />
      )}
      {!(isDurationVisible && isNoteVisible) && (
        <ChipGroup>
          {!isDurationVisible && (
            <Chip
              label="Duration"
              accessibilityLabel="Add duration"
              variant="dashed"
              glyph={Plus}
              onPress={() => setIsDurationAdded(true)}
            />
          )}
          {!isNoteVisible && (
            <Chip
              label="Note"
              accessibilityLabel="Add note"
              variant="dashed"
              glyph={Plus}
              onPress={() => setIsNoteAdded(true)}
            />
          )}
        </ChipGroup>
      )}
    </>
  );
}
