rules_version = '2';

// Clients write only their own settings and block list. Every other write is a callable function.
service cloud.firestore {
  match /databases/{database}/documents {
    function isVerified() {
      return request.auth != null && request.auth.token.get('email_verified', false) == true;
    }

    function isUser(userId) {
      return isVerified() && request.auth.uid == userId;
    }

    function hasProfile(userId) {
      return exists(/databases/$(database)/documents/users/$(userId));
    }

    function isListedIn(userIds) {
      return isVerified() && request.auth.uid in userIds;
    }

    function isFieldMember(fieldId) {
      return isListedIn(get(/databases/$(database)/documents/fields/$(fieldId)).data.memberIds);
    }

    function isPaged() {
      return request.query.limit <= 100;
    }

    match /users/{userId} {
      allow get: if isVerified();
      allow list: if isVerified() && isPaged();

      match /settings/preferences {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId)
          && hasProfile(userId)
          && request.resource.data.keys().hasOnly(['unitSystem'])
          && request.resource.data.unitSystem in ['metric', 'imperial'];
      }

      match /blockedUsers/{blockedUserId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && hasProfile(userId)
          && hasProfile(blockedUserId)
          && blockedUserId != userId
          && request.resource.data.keys().hasOnly(['blockedUserId'])
          && request.resource.data.blockedUserId == blockedUserId;
      }

      match /{collection}/{documentId} {
        allow read: if isUser(userId)
          && collection in ['dexEntries', 'identifications', 'invitations', 'pointEvents'];
      }
    }

    match /fields/{fieldId} {
      allow read: if isListedIn(resource.data.memberIds);

      match /{collection}/{documentId} {
        allow read: if collection in ['boundary', 'members', 'plans', 'scores', 'snapshots']
          && isFieldMember(fieldId);
      }

      match /chatMessages/{messageId} {
        allow read: if isUser(resource.data.userId) && isFieldMember(fieldId);
      }
    }

    match /journalRecords/{recordId} {
      allow read: if isUser(resource.data.userId) || isFieldMember(resource.data.fieldId);
    }

    match /stories/{storyId} {
      allow get: if isVerified();
      allow list: if isVerified() && isPaged();
    }

    match /species/{speciesId} {
      allow get: if isVerified();
    }

    match /storyVotes/{voteId} {
      allow read: if isUser(resource.data.userId);
    }

    match /friendships/{friendshipId} {
      allow read: if isListedIn(resource.data.userIds);
    }

    match /consultationRequests/{requestId} {
      allow read: if isUser(resource.data.userId);
    }

    match /media/{mediaId} {
      allow read: if isUser(resource.data.ownerId);
    }
  }
}
