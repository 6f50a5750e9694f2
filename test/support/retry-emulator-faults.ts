// The Firestore emulator occasionally corrupts a listen stream, or fails a write with UNKNOWN, while
// clients listen to the same project: https://github.com/firebase/firebase-tools/issues/8654.
// Only tests on the shared project load this module. Each failed attempt is printed.
jest.retryTimes(3, { logErrorsBeforeRetry: true });
