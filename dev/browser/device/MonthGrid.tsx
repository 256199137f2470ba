import moment, { type Moment } from 'moment';
import { useState } from 'react';

interface MonthGridProps {
  chosen: Moment;
  minimum?: Date;
  maximum?: Date;
  locale: string;
  onChoose(day: Moment): void;
}

export function MonthGrid({ chosen, minimum, maximum, locale, onChoose }: MonthGridProps) {
  const [month, setMonth] = useState(() => chosen.clone().startOf('month'));
  const first = month.clone().startOf('isoWeek');
  const days = Array.from({ length: 6 * 7 }, (_, index) => first.clone().add(index, 'days'));

  const worded = (day: Moment, options: Intl.DateTimeFormatOptions) =>
    day.toDate().toLocaleDateString(locale, options);
  const monthName = (day: Moment) => worded(day, { month: 'long', year: 'numeric' });
  const isAllowed = (day: Moment, unit: 'day' | 'month') =>
    day.isBetween(minimum ?? day, maximum ?? day, unit, '[]');

  function turn(months: number, arrow: string) {
    const next = moment(month).add(months, 'months');
    return (
      <button
        type="button"
        aria-label={monthName(next)}
        disabled={!isAllowed(next, 'month')}
        onClick={() => setMonth(next)}
      >
        {arrow}
      </button>
    );
  }

  return (
    <div className="month">
      {turn(-1, '‹')}
      <strong>{monthName(month)}</strong>
      {turn(1, '›')}
      {days.slice(0, 7).map(day => (
        <small key={day.day()}>{worded(day, { weekday: 'narrow' })}</small>
      ))}
      {days.map(day =>
        day.isSame(month, 'month') ? (
          <button
            key={day.valueOf()}
            type="button"
            aria-label={worded(day, { dateStyle: 'full' })}
            aria-pressed={day.isSame(chosen, 'day')}
            disabled={!isAllowed(day, 'day')}
            onClick={() => onChoose(day)}
          >
            {day.date().toLocaleString(locale)}
          </button>
        ) : (
          <span key={day.valueOf()} />
        ),
      )}
    </div>
  );
}
