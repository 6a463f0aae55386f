import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { minuteOfDay, timeOfDay } from '@/core/alerts/quiet-hours';
import { formatTime } from '@/core/format/time';
import { MINUTE_MS } from '@/core/time';
import { useUnits } from '@/state/layout';
import { Button } from '@/ui/primitives/Button';
import { Sheet } from '@/ui/primitives/Sheet';
import { useTheme } from '@/ui/primitives/theme';

export interface TimeFieldProps {
  /** Spoken, not shown. */
  label: string;
  /** Such as "22:00". */
  value: string;
  onChange(value: string): void;
}

/** A time of day, chosen with the system's picker. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const { palette, scheme } = useTheme();
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const shown = formatTime(minuteOfDay(value) * MINUTE_MS, 0, units);
  // Android's picker is a dialog of its own.
  const isDialog = Platform.OS === 'android';
  const picker = isOpen && (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'clock' : 'spinner'}
      value={new Date(2001, 0, 1, 0, minuteOfDay(value))}
      is24Hour={units.clock === '24h'}
      accentColor={palette.accent}
      themeVariant={scheme}
      onDismiss={() => setOpen(false)}
      onValueChange={(_event, time) => {
        if (isDialog) setOpen(false);
        onChange(timeOfDay(time.getHours() * 60 + time.getMinutes()));
      }}
    />
  );
  return (
    <>
      <Button
        small
        kind="quiet"
        label={shown}
        aria-label={`${label}, ${shown}`}
        onPress={() => setOpen(true)}
      />
      {isDialog ? (
        picker
      ) : (
        <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
          {picker}
        </Sheet>
      )}
    </>
  );
}
