import DatePicker from 'react-native-date-picker';
import type { DateTimePickerProps } from './viewTypes';

export function PhoneDateTimePicker(props: DateTimePickerProps) {
  return (
    <DatePicker
      modal
      open
      mode={props.mode}
      date={props.value}
      minimumDate={props.minimum}
      maximumDate={props.maximum}
      title={props.title}
      confirmText={props.confirmLabel}
      cancelText={props.cancelLabel}
      locale={props.locale}
      theme={props.scheme}
      onConfirm={props.onConfirm}
      onCancel={props.onCancel}
    />
  );
}
