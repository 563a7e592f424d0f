const KEY = 'token';

export const readToken = async (key = KEY) => localStorage.getItem(key);
export const writeToken = async (token, key = KEY) => localStorage.setItem(key, token);
export const removeToken = async (key = KEY) => localStorage.removeItem(key);
