export const twoDigits = (number) => String(number).padStart(2, '0');

export const joinTime = (hour, minute) => `${twoDigits(hour)}:${twoDigits(minute)}`;

export const splitTime = (time) => time.split(':').map(Number);
