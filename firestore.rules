rules_version = '2';

// Clients read their own documents and write only what a rule below allows. Everything else goes through
// the API, which sends other members a projection without private fields.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives its account by up to an hour.
    function isMember() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid));
    }

    function isAccount(accountId) {
      return isMember() && request.auth.uid == accountId;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    // Joining fails for a list that holds anything but strings.
    function isIdList(value, maxCount) {
      return value is list && value.size() <= maxCount
        && value.join(',').matches('([A-Za-z0-9-]{1,128},?)*');
    }

    function isAudience(audience) {
      return audience.keys().hasOnly(['privacy', 'circleIds', 'accountIds'])
        && audience.privacy in ['public', 'fans', 'friends', 'circle', 'individuals', 'private']
        && isIdList(audience.circleIds, 20)
        && isIdList(audience.accountIds, 200);
    }

    match /accounts/{accountId} {
      allow get: if isAccount(accountId);
    }

    match /accountSettings/{accountId} {
      function isValidSettings(settings) {
        return settings.keys().hasOnly([
            'timeZone', 'defaultAudience', 'defaultWatermark', 'watermarkText', 'updatedAt'
          ])
          && isText(settings.timeZone, 64)
          && isAudience(settings.defaultAudience)
          && settings.defaultWatermark is bool
          && isText(settings.watermarkText, 120)
          && settings.updatedAt == request.time;
      }

      allow get: if isAccount(accountId);
      allow update: if isAccount(accountId) && isValidSettings(request.resource.data);
    }

    match /media/{mediaId} {
      allow read: if isAccount(resource.data.ownerId);
    }

    match /posts/{postId} {
      allow read: if isAccount(resource.data.ownerId);
    }

    match /albums/{albumId} {
      allow read: if isAccount(resource.data.ownerId);
    }
  }
}
