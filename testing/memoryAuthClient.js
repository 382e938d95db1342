/** The auth adapter in memory. `accounts` are `{userId, email, password}`; `user` is restored. */
export function createMemoryAuthClient({ accounts = [], user = null } = {}) {
  const listeners = new Set();
  let currentUser = user;

  function setUser(nextUser) {
    currentUser = nextUser;
    listeners.forEach((listener) => listener(currentUser));
  }

  const authClient = {
    resetEmails: [],
    setUser,
    signOut: async () => setUser(null),
    getIdToken: async () => currentUser && `id-token-${currentUser.id}`,

    subscribe(listener) {
      listeners.add(listener);
      listener(currentUser);
      return () => listeners.delete(listener);
    },

    async signIn(email, password) {
      const account = accounts.find((candidate) => candidate.email === email);
      if (account?.password !== password) {
        const code = 'auth/invalid-credential';
        throw Object.assign(new Error(`Firebase: Error (${code}).`), { code });
      }
      setUser({ id: account.userId, email });
    },

    async sendPasswordReset(email) {
      authClient.resetEmails.push(email);
    },
  };
  return authClient;
}
