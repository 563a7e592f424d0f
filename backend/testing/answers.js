// What a route answers to nobody, to a removed member, to a stranger and to a third member of the family.
const OK = 'ok';
export const ANYONE = { nobody: OK, removed: OK, stranger: OK, third: OK };
export const OWN_ACCOUNT = { ...ANYONE, nobody: 401 };
export const OWN_FAMILY = { ...OWN_ACCOUNT, removed: 403 };
export const THIS_FAMILY = { ...OWN_FAMILY, stranger: 404 };
export const PRIVATE = { ...THIS_FAMILY, third: 404 };
// An id from another family is invalid in a body.
export const NAMES_A_MEMBER = { ...OWN_FAMILY, stranger: 400 };
export const WITHOUT_A_FAMILY = { ...OWN_ACCOUNT, stranger: 409, third: 409 };
