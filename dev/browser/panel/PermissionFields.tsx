import type { Permission } from '@askyonder/mobile/src/device/types';
import type { ConditionStore } from '../simulator/conditionStore';
import { ConditionSelect } from './ConditionSelect';

const STATES: [Permission, string][] = [
  ['granted', 'Allowed'],
  ['undecided', 'Not asked yet'],
  ['denied', 'Denied'],
];

export const PermissionFields = ({ conditions }: { conditions: ConditionStore }) => (
  <>
    <ConditionSelect
      conditions={conditions}
      name="location"
      label="Location"
      choices={[...STATES, ['approximate', 'Approximate only']]}
    />
    <ConditionSelect conditions={conditions} name="camera" label="Camera" choices={STATES} />
    <ConditionSelect
      conditions={conditions}
      name="notifications"
      label="Notifications"
      choices={STATES}
    />
  </>
);
