import { string } from 'yup';

/** An optional e-mail address. A form that needs one adds `required` with its own message. */
export const emailSchema = string().trim().email('Enter an address such as sam@example.com.');
