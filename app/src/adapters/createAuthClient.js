import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

/** Wraps a Firebase `Auth` instance. Users are `{id, email}`; errors keep Firebase's `code`. */
export function createAuthClient(auth) {
  return {
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email })),
    signIn: (email, password) => signInWithEmailAndPassword(auth, email, password),
    signOut: () => signOut(auth),
    getIdToken: async () => auth.currentUser?.getIdToken() ?? null,

    sendPasswordReset(email, language) {
      auth.languageCode = language;
      return sendPasswordResetEmail(auth, email);
    },
  };
}
