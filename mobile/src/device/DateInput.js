import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateInWords } from '@tallyshed/domain/stationTime';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';

/**
 * Picks a date (`YYYY-MM-DD`), or with `withTime` a wall-clock time (`YYYY-MM-DDTHH:mm`), starting from `start`.
 * The picker is set to UTC, so that the phone's own time zone cannot shift what is shown.
 */
export function DateInput({ label, value, start, withTime, onChange, style, textStyle }) {
  const [unfolded, setUnfolded] = useState(false);
  const shown = { value: new Date(`${value || start}${withTime ? '' : 'T12:00'}Z`), timeZoneName: 'UTC' };
  const take = (_event, date) => onChange(date.toISOString().slice(0, withTime ? 16 : 10));

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      if (!value) onChange(start);
      return setUnfolded(!unfolded);
    }
    // Android has no picker for both at once.
    const thenTime = (_event, date) =>
      DateTimePickerAndroid.open({
        ...shown,
        value: date,
        mode: 'time',
        is24Hour: true,
        onValueChange: take,
      });
    DateTimePickerAndroid.open({ ...shown, mode: 'date', onValueChange: withTime ? thenTime : take });
  }

  const words = value ? dateInWords(value, withTime ? 'D MMM YYYY, HH:mm' : undefined) : 'Choose';
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={words}
        onPress={open}
        style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      >
        <Text maxFontSizeMultiplier={2} style={textStyle}>
          {words}
        </Text>
      </Pressable>
      {unfolded && (
        <DateTimePicker
          {...shown}
          mode={withTime ? 'datetime' : 'date'}
          display="inline"
          onValueChange={take}
        />
      )}
    </>
  );
}
