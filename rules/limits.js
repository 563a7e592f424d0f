const KB = 1024;
const MB = 1024 * KB;

export const LIMITS = {
  pointsPerUpload: 500,
  jsonBytes: 256 * KB,
  imageBytes: 15 * MB,
  imagePixels: 50_000_000,
  imagesPerEntry: 4,
  voiceSeconds: 60,
  voiceBytes: 2 * MB,
  membersPerFamily: 30,
  entriesPerFamily: 20_000,
  mediaBytesPerFamily: 2048 * MB,
  calendarDays: 400,
};
