export const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
export const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };

export const grantedPermission = () => jest.fn(async () => GRANTED);
