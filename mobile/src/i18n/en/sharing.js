export const sharing = {
  server: {
    missing: "Enter your family server's address",
    malformed: 'That does not look like an address. Try family.example.org or 192.168.1.20:3000',
    unencrypted: 'A server on the internet needs https://. Plain http:// works only on a home network',
    unreachable: 'Cannot reach the server. Check your connection and try again.',
    unexpected: 'The server gave an unexpected answer. Check its address, or try again later.',
    locked: 'Unlock your phone and try again.',
  },
};
