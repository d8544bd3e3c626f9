import { sumOf } from '../lists.js';

export const SIZE_HOURS = { small: 1, medium: 3, large: 8 };
export const SIZE_NAMES = { small: 'Small', medium: 'Medium', large: 'Large' };

/** The most that one person can be asked to do in a day. */
export const HOURS_A_DAY = 4;

/** A to-do without a size counts as medium. */
export const hoursOf = ({ size }) => SIZE_HOURS[size ?? 'medium'];

export const totalHours = (todos) => sumOf(todos, hoursOf);

/** No line breaks between the number and its unit. */
export const hoursLabel = (hours) => `${hours}\u00a0h`;
