export const roomChannel = (roomId) => `room/${roomId}`;
