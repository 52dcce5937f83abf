import { minutesInDay } from 'date-fns/constants';
import { number, object, ref, string } from 'yup';

export const NEW_SHIFT = {
  name: '',
  start: '09:00',
  end: '17:00',
  graceMin: 10,
  overtimeAfterMin: 30,
  weekOff: [0, 6],
  version: 1,
};

const minutesSchema = number()
  .required('Enter the minutes, or 0 for none.')
  .max(minutesInDay, 'Enter at most 1,440 minutes.');

export const shiftSchema = object({
  name: string().trim().required("Enter the shift's name."),
  end: string().notOneOf([ref('start')], 'Choose an end that differs from the start.'),
  graceMin: minutesSchema,
  overtimeAfterMin: minutesSchema,
});
