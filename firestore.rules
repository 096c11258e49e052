rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Everything without a rule here is closed to clients; the functions use the Admin SDK.
    // Limits repeat the constants in domain/, and tests/rules checks both sides of each.

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return request.auth.uid == userId;
    }

    function isModerator() {
      return request.auth.token.get('moderator', false) == true;
    }

    function hasExactKeys(value, keys) {
      return value.keys().toSet() == keys.toSet();
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // Counts code points; size() alone counts an emoji twice.
    function isText(value, minLength, maxLength) {
      let length = value.replace('[\\x{10000}-\\x{10FFFF}]', '_').size();
      return length >= minLength && length <= maxLength;
    }

    function isUrl(value) {
      return isText(value, 1, 1000);
    }

    function hasCoordinate(value) {
      return math.abs(value.lat) <= 90 && math.abs(value.lon) <= 180;
    }

    function isNamedCoordinate(value) {
      return hasExactKeys(value, ['lat', 'lon', 'name']) && hasCoordinate(value) && isText(value.name, 1, 200);
    }

    // Users

    match /users/{userId} {
      allow get: if isSignedIn();
      allow update: if isUser(userId)
        && changesOnly(['nickname', 'avatarUrl'])
        && isText(request.resource.data.nickname, 2, 20)
        && (request.resource.data.avatarUrl == null || isUrl(request.resource.data.avatarUrl));
    }
  }
}
