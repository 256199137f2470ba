import { TextField } from '../common/TextField';
import { useDraftField } from './useDraftField';
import { BODY_LENGTHS } from './validateDraft';

export function BodyField(props: { label: string; placeholder?: string }) {
  const body = useDraftField('body');
  const kind = useDraftField('kind').value;
  return (
    <TextField
      {...props}
      multiline
      value={body.value}
      onChangeText={body.set}
      error={body.error}
      max={BODY_LENGTHS[kind].max}
      testID="compose-body-input"
    />
  );
}
