import { array } from 'yup';

/** The people to whom one request assigns a shift or an access group. */
export const assigneesSchema = array()
  .min(1, 'Choose at least one person.')
  .max(5000, 'Choose at most 5,000 people.');
