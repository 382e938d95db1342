rules_version = '2';

// Licenses, roles and crash reports are written only through the Admin SDK, which bypasses these
// rules. Firestore denies every request that no rule allows, so no client can write anything.
service cloud.firestore {
  match /databases/{database}/documents {
    match /licenses/{licenseId} {
      allow read: if request.auth != null && resource.data.ownerId == request.auth.uid;
    }
  }
}
