// A browser has no background task: a hidden tab keeps the stream instead.
export async function startCollecting() {}
export async function stopCollecting() {}
