export async function memberLeft() {}

export async function accountDeleted() {}
