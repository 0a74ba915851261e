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

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,128}');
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
            'timeZone', 'defaultAudience', 'defaultWatermark', 'watermarkText',
            'mutedNotifications', 'messagePolicy', 'updatedAt'
          ])
          && isText(settings.timeZone, 64)
          && isAudience(settings.defaultAudience)
          && settings.defaultWatermark is bool
          && isText(settings.watermarkText, 120)
          && isIdList(settings.mutedNotifications, 20)
          && settings.messagePolicy in ['everyone', 'followees', 'friends', 'nobody']
          && settings.updatedAt == request.time;
      }

      allow get: if isAccount(accountId);
      allow update: if isAccount(accountId) && isValidSettings(request.resource.data);
    }

    match /accounts/{accountId}/conversationSummaries/{otherAccountId} {
      allow read: if isAccount(accountId);
    }

    // The id is the two members' ids, joined by "_".
    match /conversations/{conversationId} {
      function getOtherMemberId() {
        return conversationId.split('_').removeAll([request.auth.uid])[0];
      }

      function isBlocked() {
        let relationshipPath = /databases/$(database)/documents/accounts/$(getOtherMemberId())/relationships/$(request.auth.uid);
        return exists(relationshipPath) && get(relationshipPath).data.isBlocked;
      }

      function isParticipant() {
        return isMember()
          && request.auth.uid in conversationId.split('_')
          && !exists(/databases/$(database)/documents/deletedAccounts/$(getOtherMemberId()))
          && !isBlocked();
      }

      match /messages/{messageId} {
        // Rules count UTF-16 units, and the limit of 2,200 characters counts an emoji once.
        function isValidMessage(message) {
          return message.keys().hasOnly(['clientMessageId', 'senderId', 'text', 'mediaId', 'sentAt', 'readBy'])
            && isId(message.clientMessageId)
            && message.senderId == request.auth.uid
            && isText(message.text, 4400)
            && (message.mediaId == null ? message.text.size() > 0 : isId(message.mediaId))
            && message.sentAt == request.time
            && message.readBy == [];
        }

        allow read: if isParticipant();
        // The API creates the conversation, if the recipient's message policy allows it.
        allow create: if isParticipant()
          && exists(/databases/$(database)/documents/conversations/$(conversationId))
          && isValidMessage(request.resource.data);
        allow delete: if isAccount(resource.data.senderId);
      }

      match /readStates/{accountId} {
        function isUnchangedOrNow(field) {
          return request.resource.data[field] in [resource.data[field], request.time];
        }

        allow get: if isAccount(accountId);
        allow update: if isAccount(accountId)
          && request.resource.data.keys().hasOnly(['lastReadAt', 'clearedAt'])
          && isUnchangedOrNow('lastReadAt')
          && isUnchangedOrNow('clearedAt');
      }
    }

    // Mirrors canViewContent in domain/visibility, for content outside an album.
    function canViewContent(content) {
      let ownerPath = /databases/$(database)/documents/accounts/$(content.ownerId);
      let relationshipPath = /databases/$(database)/documents/accounts/$(content.ownerId)/relationships/$(request.auth.uid);
      let relationship = exists(relationshipPath)
        ? get(relationshipPath).data
        : { 'isFollower': false, 'isFollowee': false, 'isBlocked': false, 'circleIds': [] };
      let audience = content.audience;
      return isMember() && get(ownerPath).data.deletedAt == null && (
        request.auth.uid == content.ownerId || (!relationship.isBlocked && (
          audience.privacy == 'public'
          || (audience.privacy == 'fans' && relationship.isFollower)
          || (audience.privacy == 'friends' && relationship.isFollower && relationship.isFollowee)
          || (audience.privacy == 'circle' && audience.circleIds.toSet()
            .intersection(relationship.circleIds.toSet()).hasAny(get(ownerPath).data.activeCircleIds))
          || (audience.privacy == 'individuals' && request.auth.uid in audience.accountIds)
        ))
      );
    }

    match /broadcasts/{broadcastId} {
      function getBroadcast() {
        return get(/databases/$(database)/documents/broadcasts/$(broadcastId)).data;
      }

      match /comments/{commentId} {
        // The limit of 300 characters counts an emoji once.
        function isValidComment(comment) {
          return comment.keys().hasOnly(['senderId', 'text', 'sentAt'])
            && comment.senderId == request.auth.uid
            && isText(comment.text, 600) && comment.text.size() > 0
            && comment.sentAt == request.time;
        }

        // Mirrors RATE_LIMITS.comment. The comment's trigger increments the counter.
        function isBelowRateLimit() {
          let windowEndMs = (request.time.toMillis() / 3600000 + 1) * 3600000;
          let counterPath = /databases/$(database)/documents/accounts/$(request.auth.uid)/rateLimits/$('comment_' + string(windowEndMs));
          return !exists(counterPath) || get(counterPath).data.count < 600;
        }

        allow read: if canViewContent(getBroadcast()) && resource.data.senderId == request.auth.uid;
        allow create: if canViewContent(getBroadcast())
          && getBroadcast().state == 'live'
          && isValidComment(request.resource.data)
          && isBelowRateLimit();
      }

      // The server copies a comment to each participant, unless they and its sender block each other.
      match /commentCopies/{copyId} {
        allow read: if canViewContent(getBroadcast()) && resource.data.recipientId == request.auth.uid;
      }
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
