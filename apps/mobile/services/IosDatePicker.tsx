import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Button, Modal, PlatformColor, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DatePickerProps } from './types';

/** The system wheels in a bottom sheet. System colors follow the app's `Appearance`. */
export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { mode, title, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [value, setValue] = useState(initialValue);
  const insets = useSafeAreaInsets();
  const backgroundColor = PlatformColor('secondarySystemGroupedBackground');

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        style={[styles.sheet, { backgroundColor, paddingBottom: insets.bottom }]}
        onAccessibilityEscape={onCancel}
      >
        <View style={styles.header}>
          <Button title="Cancel" onPress={onCancel} />
          <Text role="heading" style={[styles.title, { color: PlatformColor('label') }]}>
            {title}
          </Text>
          <Button title="Done" onPress={() => onConfirm(value)} />
        </View>
        <DateTimePicker
          accessibilityLabel={title}
          display="spinner"
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: {
    marginTop: 'auto',
    alignItems: 'center',
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: 16 },
  title: { flex: 1, textAlign: 'center', fontSize: 17, fontWeight: '600' },
});
