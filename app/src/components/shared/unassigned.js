/** Stands where a user's id would in the address of a person's page. */
export const UNASSIGNED = 'unassigned';
export const UNASSIGNED_NAME = 'Unassigned';
