import dayjs from 'dayjs';
import { type CSSProperties, type FormEvent, type ReactNode, useState } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '@/services/types';
import { FONT_FAMILIES } from '@/shared/theme/fonts';
import { useColors, useThemeName } from '@/shared/theme/ThemeScope';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Replaces the date or the time of `initialValue`, as the native pickers do. */
function mergeInputValue(initialValue: Date, mode: 'date' | 'time', inputValue: string): Date {
  const date = mode === 'date' ? inputValue : dayjs(initialValue).format(INPUT_FORMATS.date);
  const time = mode === 'time' ? inputValue : dayjs(initialValue).format(INPUT_FORMATS.time);
  return new Date(`${date}T${time}`);
}

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { mode, title, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [inputValue, setInputValue] = useState(dayjs(initialValue).format(INPUT_FORMATS[mode]));
  const colorScheme = useThemeName();
  const colors = useColors();

  function formatLimit(limit: Date | undefined): string | undefined {
    return mode === 'date' && limit ? dayjs(limit).format(INPUT_FORMATS.date) : undefined;
  }

  function submitForm(event: FormEvent): void {
    event.preventDefault();
    onConfirm(mergeInputValue(initialValue, mode, inputValue));
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={styles.backdrop} onClick={onCancel} />
      <form
        style={{ ...styles.sheet, colorScheme, color: colors.text, background: colors.surface }}
        onSubmit={submitForm}
      >
        <h2 style={styles.title}>{title}</h2>
        <input
          required
          aria-label={title}
          type={mode}
          value={inputValue}
          min={formatLimit(minimumDate)}
          max={formatLimit(maximumDate)}
          style={{ ...styles.input, background: colors.muted, outlineColor: colors.primary }}
          onChange={(event) => setInputValue(event.target.value)}
        />
        <button
          type="button"
          style={{ ...styles.button, background: colors.muted }}
          onClick={onCancel}
        >
          Cancel
        </button>
        <button style={{ ...styles.button, color: colors.onPrimary, background: colors.primary }}>
          Done
        </button>
      </form>
    </Modal>
  );
}

const styles = {
  backdrop: { position: 'absolute', inset: 0, background: 'rgba(0, 0, 0, 0.5)' },
  sheet: {
    position: 'absolute',
    inset: 'auto 0 0',
    display: 'grid',
    gridTemplateColumns: '1fr 1fr',
    gap: '20px 12px',
    padding: '28px 20px calc(20px + env(safe-area-inset-bottom))',
    borderRadius: '32px 32px 0 0',
    fontFamily: FONT_FAMILIES.bold,
  },
  title: { gridColumn: 'span 2', fontSize: 20, textAlign: 'center' },
  input: { gridColumn: 'span 2', height: 72, padding: '0 20px', borderRadius: 16, fontSize: 24 },
  button: { height: 52, borderRadius: 26, fontSize: 16 },
} satisfies Record<string, CSSProperties>;
