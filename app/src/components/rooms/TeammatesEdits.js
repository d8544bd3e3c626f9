import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { longDate } from '../../../../core/dates.js';
import { selectToday } from '../../store/deviceSlice.js';
import Banner from '../../ui/feedback/Banner.js';
import { changedFields } from '../../utils/changedFields.js';

const DATES = { startDate: 'start', endDate: 'end' };

const unbroken = (text) => text.replaceAll(' ', '\u00a0');

/** Keeps the fields that have not been edited as the `room` has them, and says when a date has moved. */
export default function TeammatesEdits({ room }) {
  const today = useSelector(selectToday);
  const { initialValues, values, touched, submitCount, status, resetForm, setValues } =
    useFormikContext();

  const follow = useEffectEvent(() => {
    const theirs = changedFields(initialValues, room);
    if (Object.keys(theirs).length === 0) return;
    // The form's own save changes the room too, to what the form holds.
    const news = changedFields(values, theirs);
    const hasMoved = Object.keys(DATES).some((field) => field in news);
    resetForm({
      values: room,
      status: { ...status, ...news },
      touched: { ...touched, ...(hasMoved && { endDate: true }) },
      submitCount,
    });
    setValues({ ...room, ...changedFields(initialValues, values) });
  });
  useEffect(() => follow(), [room]);

  const moves = Object.entries(DATES)
    .filter(([field]) => status?.[field])
    .map(([field, word]) => `the ${word} to ${unbroken(longDate(status[field], today))}`);
  return moves.length > 0 && <Banner text={`A teammate has moved ${moves.join(' and ')}.`} />;
}
