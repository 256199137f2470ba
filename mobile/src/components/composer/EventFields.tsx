import { HOUR, latestEventStart, MINUTE, TEXT_LENGTHS } from '@askyonder/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { CalendarDays, Clock } from '../common/icons';
import { PickerField } from '../common/PickerField';
import { TextField } from '../common/TextField';
import { TimeDialog } from '../common/TimeDialog';
import { BodyField } from './BodyField';
import { useDraftField } from './useDraftField';

const SUGGESTED_LENGTH_MS = 2 * HOUR;

const roundedDown = (time: number, step: number) => time - (time % step);

export function EventFields() {
  const { t } = useTranslation();
  const format = useFormat();
  const title = useDraftField('title');
  const start = useDraftField('starts_at');
  const end = useDraftField('ends_at');
  const [picking, setPicking] = useState<'start' | 'end' | null>(null);

  const now = roundedDown(Date.now(), MINUTE);
  const startsAt = start.value ? Date.parse(start.value) : now;
  const close = () => setPicking(null);

  return (
    <>
      <TextField
        label={t('composer.title')}
        placeholder={t('composer.titlePlaceholder')}
        value={title.value}
        onChangeText={title.set}
        error={title.error}
        max={TEXT_LENGTHS.eventTitle.max}
        testID="compose-title-input"
      />
      <PickerField
        label={t('composer.starts')}
        icon={CalendarDays}
        value={start.value && format.dayAndTime(start.value)}
        placeholder={t('composer.chooseTime')}
        error={start.error}
        onPress={() => setPicking('start')}
        testID="compose-start"
      />
      <PickerField
        label={t('composer.ends')}
        icon={Clock}
        value={end.value && format.dayAndTime(end.value)}
        placeholder={t('composer.chooseTime')}
        error={end.error}
        onPress={() => setPicking('end')}
        clear={
          end.value ? { label: t('composer.clearEnd'), onPress: () => end.set(null) } : undefined
        }
        testID="compose-end"
      />
      <BodyField label={t('composer.details')} />
      {picking === 'start' && (
        <TimeDialog
          mode="datetime"
          title={t('composer.starts')}
          value={new Date(Math.max(startsAt, now))}
          minimum={new Date(now)}
          maximum={new Date(latestEventStart(now))}
          onPick={date => start.set(date.toISOString())}
          onClose={close}
        />
      )}
      {picking === 'end' && (
        <TimeDialog
          mode="datetime"
          title={t('composer.ends')}
          value={
            new Date(
              end.value && Date.parse(end.value) > startsAt
                ? end.value
                : startsAt + SUGGESTED_LENGTH_MS,
            )
          }
          minimum={new Date(startsAt + MINUTE)}
          onPick={date => end.set(date.toISOString())}
          onClose={close}
        />
      )}
    </>
  );
}
