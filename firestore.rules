rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Everything without a rule here is closed to clients; the functions use the Admin SDK.
    // Limits repeat the constants in domain/, and tests/rules checks both sides of each.
    // A missing field or document, or an operand of the wrong type, is an error, which denies the request.
    // A write may evaluate only 1,000 expressions, so a map with media is checked by its size() and each
    // of its fields, which takes fewer than hasExactKeys().

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return request.auth.uid == userId;
    }

    // An ID token keeps its claims for up to an hour after a revocation or an account deletion.
    function isModerator() {
      return request.auth.token.get('moderator', false) == true
        && !exists(/databases/$(database)/documents/revokedModerators/$(request.auth.uid))
        && !exists(/databases/$(database)/documents/accountDeletions/$(request.auth.uid));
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
      return length >= minLength
        && length <= maxLength;
    }

    function isDocumentId(value) {
      return value.matches('[A-Za-z0-9][\\w-]{0,255}');
    }

    function isTravelMode(value) {
      return value in ['drive', 'moto', 'transit', 'cycle', 'walk'];
    }

    function hasCoordinate(value) {
      return value.lat >= -90
        && value.lat <= 90
        && value.lon >= -180
        && value.lon <= 180;
    }

    function isNamedCoordinate(value) {
      return hasExactKeys(value, ['lat', 'lon', 'name'])
        && hasCoordinate(value)
        && isText(value.name, 1, 200);
    }

    // Users

    match /users/{userId} {
      allow get: if isSignedIn();
      allow update: if isUser(userId)
        && changesOnly(['nickname', 'avatarUrl'])
        && isText(request.resource.data.nickname, 2, 20)
        && (request.resource.data.avatarUrl == null || isText(request.resource.data.avatarUrl, 1, 1000));
    }

    // Media

    function isMediaRef(value) {
      return value.size() == 6
        && value.id.matches('[\\w-]{1,256}')
        && value.url.matches('.{1,1000}')
        && value.sizeBytes >= 0
        && value.sizeBytes <= {'image': 10485760, 'audio': 10485760, 'video': 104857600}[value.kind]
        && (value.durationS == null
          || (value.durationS >= 0 && value.durationS <= {'audio': 300, 'video': 60}[value.kind]))
        && (value.waveform == null || value.waveform.matches('\\d{1,32}'));
    }

    // Up to nine images and one clip. The language has no loops.
    function areMediaRefs(items) {
      let count = items.size();
      return count <= 10
        && (count < 1 || isMediaRef(items[0]))
        && (count < 2 || isMediaRef(items[1]))
        && (count < 3 || isMediaRef(items[2]))
        && (count < 4 || isMediaRef(items[3]))
        && (count < 5 || isMediaRef(items[4]))
        && (count < 6 || isMediaRef(items[5]))
        && (count < 7 || isMediaRef(items[6]))
        && (count < 8 || isMediaRef(items[7]))
        && (count < 9 || isMediaRef(items[8]))
        && (count < 10 || isMediaRef(items[9]));
    }

    // Unlike &&, the conditional stops at an error in `items`, instead of exhausting the expression limit.
    function isMediaList(items) {
      return items is list ? areMediaRefs(items) : false;
    }

    // Friends and Radar

    function getPairId(userA, userB) {
      return userA < userB ? userA + '_' + userB : userB + '_' + userA;
    }

    // Without a friendship document this is an error, which denies like false but cannot be negated.
    function areFriends(userA, userB) {
      return get(/databases/$(database)/documents/friendships/$(getPairId(userA, userB))).data.status == 'accepted';
    }

    match /friendships/{friendshipId} {
      allow read: if request.auth.uid in resource.data.memberIds;
    }

    match /users/{userId}/blocks/{blockedId} {
      allow read: if isUser(userId);
    }

    match /groupInvites/{inviteId} {
      allow read: if isUser(resource.data.inviteeId)
        || isUser(resource.data.inviterId);
    }

    // Chats

    function getChat(chatId) {
      return get(/databases/$(database)/documents/chats/$(chatId)).data;
    }

    function isChatMember(chatId) {
      return request.auth.uid in getChat(chatId).memberIds;
    }

    function acceptsMessages(chat) {
      return chat.kind == 'group'
        || areFriends(chat.memberIds[0], chat.memberIds[1]);
    }

    function isTextBody(body) {
      return hasExactKeys(body, ['text'])
        && isText(body.text, 1, 2000);
    }

    function isMediaBody(body, mediaKind) {
      return hasExactKeys(body, ['media'])
        && isMediaRef(body.media)
        && body.media.kind == mediaKind;
    }

    function isLocationBody(body) {
      return hasExactKeys(body, ['place', 'isGuide'])
        && isNamedCoordinate(body.place)
        && body.isGuide is bool;
    }

    // The language has no loops, so each reader validates the via points themselves.
    function isRouteBody(body) {
      return hasExactKeys(body, ['plan'])
        && hasExactKeys(body.plan, ['destination', 'mode', 'viaPoints', 'avoidsMotorways', 'avoidsTolls'])
        && isNamedCoordinate(body.plan.destination)
        && isTravelMode(body.plan.mode)
        && body.plan.viaPoints is list
        && body.plan.viaPoints.size() <= 200
        && body.plan.avoidsMotorways is bool
        && body.plan.avoidsTolls is bool;
    }

    function isTrackBody(body) {
      return hasExactKeys(body, ['trackId', 'title'])
        && isDocumentId(body.trackId)
        && isText(body.title, 1, 200);
    }

    function isRequestBody(body) {
      return hasExactKeys(body, ['topic'])
        && body.topic in ['shareBack', 'guideMe'];
    }

    function isMessageContent(kind, body) {
      return (kind == 'text' && isTextBody(body))
        || (kind == 'image' && isMediaBody(body, 'image'))
        || (kind == 'voice' && isMediaBody(body, 'audio'))
        || (kind == 'location' && isLocationBody(body))
        || (kind == 'route' && isRouteBody(body))
        || (kind == 'track' && isTrackBody(body))
        || (kind == 'request' && isRequestBody(body));
    }

    match /chats/{chatId} {
      allow read: if request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        // Only members have an entry in joinedAt.
        allow read: if resource.data.sentAt >= getChat(chatId).joinedAt[request.auth.uid];
        // Ids with an underscore are reserved for system messages.
        allow create: if isChatMember(chatId)
          && acceptsMessages(getChat(chatId))
          && messageId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}')
          && hasExactKeys(request.resource.data, ['chatId', 'clientId', 'senderId', 'sentAt', 'kind', 'body'])
          && request.resource.data.chatId == chatId
          && request.resource.data.clientId == messageId
          && isUser(request.resource.data.senderId)
          && request.resource.data.sentAt == request.time
          && isMessageContent(request.resource.data.kind, request.resource.data.body);
      }
    }

    match /users/{userId}/chatStates/{chatId} {
      allow read: if isUser(userId);
      allow create, update: if isUser(userId)
        && request.resource.data.keys().hasOnly(['lastReadAt', 'isMuted'])
        && request.resource.data.get('lastReadAt', request.time) is timestamp
        && request.resource.data.get('isMuted', false) is bool;
    }

    // Team trips

    match /teamSessions/{teamSessionId} {
      allow get: if isChatMember(resource.data.chatId);
    }

    // Live positions and routes

    function getTeamSession(teamSessionId) {
      return get(/databases/$(database)/documents/teamSessions/$(teamSessionId)).data;
    }

    function isActiveTeamMember(teamSessionId) {
      let teamSession = getTeamSession(teamSessionId);
      return teamSession.state == 'active'
        && request.auth.uid in teamSession.memberIds;
    }

    // An open listener keeps the request.time at which it was attached, so the time of the write is
    // compared too. A missing document is readable, or the listener would end before the first write.
    function isBeforeExpiry(expiresAt) {
      return request.time < expiresAt
        && (resource == null || resource.data.at < expiresAt);
    }

    function isLocationViewer(ownerId) {
      let share = get(/databases/$(database)/documents/locationShares/$(ownerId + '_' + request.auth.uid)).data;
      return share.active
        && (share.expiresAt == null || isBeforeExpiry(share.expiresAt));
    }

    function isNullOrBetween(value, minimum, maximum) {
      return value == null || (value >= minimum && value <= maximum);
    }

    function isLivePosition(position) {
      return hasExactKeys(position, ['userId', 'lat', 'lon', 'heading', 'speedMps', 'status', 'statusDurationS',
          'routeId', 'remainingDistanceM', 'estimatedArrivalAt', 'teamSessionId', 'reachedStopId', 'deviceId',
          'claimedAt', 'at'])
        && isUser(position.userId)
        && hasCoordinate(position)
        && isNullOrBetween(position.heading, 0, 360)
        && isNullOrBetween(position.speedMps, 0, 1000)
        && position.status in ['moving', 'stopped', 'arrived']
        && position.statusDurationS is int
        && (position.routeId == null || isText(position.routeId, 1, 256))
        && isNullOrBetween(position.remainingDistanceM, 0, 100000000)
        && (position.estimatedArrivalAt == null || position.estimatedArrivalAt is timestamp)
        && (position.teamSessionId == null || request.auth.uid in getTeamSession(position.teamSessionId).memberIds)
        && (position.reachedStopId == null || isText(position.reachedStopId, 1, 256))
        && isText(position.deviceId, 1, 256)
        && position.claimedAt is timestamp
        && position.at == request.time;
    }

    // Of a user's phones, the one that last started to share or navigate publishes.
    function isPublishingDevice(position) {
      return position.deviceId == resource.data.deviceId
        || position.claimedAt > resource.data.claimedAt;
    }

    match /livePositions/{ownerId} {
      allow get: if isUser(ownerId)
        || isLocationViewer(ownerId);
      allow read: if isActiveTeamMember(resource.data.teamSessionId);
      allow create, update: if isUser(ownerId)
        && isLivePosition(request.resource.data)
        && (resource == null || isPublishingDevice(request.resource.data));
      allow delete: if isUser(ownerId);
    }

    function isLiveRoute(route) {
      return hasExactKeys(route, ['routeId', 'mode', 'polyline', 'destination', 'at'])
        && isText(route.routeId, 1, 256)
        && isTravelMode(route.mode)
        && isText(route.polyline, 1, 100000)
        && isNamedCoordinate(route.destination)
        && route.at == request.time;
    }

    match /liveRoutes/{ownerId} {
      allow get: if isUser(ownerId)
        || isLocationViewer(ownerId);
      allow create, update: if isUser(ownerId)
        && isLiveRoute(request.resource.data);
      allow delete: if isUser(ownerId);
    }

    // Location sharing and Guide me

    function isStartedShare(shareId, share) {
      return hasExactKeys(share, ['ownerId', 'viewerId', 'duration', 'startedAt', 'expiresAt', 'active'])
        && isUser(share.ownerId)
        && shareId == share.ownerId + '_' + share.viewerId
        && areFriends(share.ownerId, share.viewerId)
        && share.duration in ['oneHour', 'eightHours', 'untilStopped']
        && share.startedAt == request.time
        && (share.duration == 'untilStopped' ? share.expiresAt == null : share.expiresAt is timestamp)
        && share.active == true;
    }

    match /locationShares/{shareId} {
      allow read: if isUser(resource.data.ownerId)
        || isUser(resource.data.viewerId);
      allow create, update: if isStartedShare(shareId, request.resource.data);
      allow update: if isUser(resource.data.ownerId)
        && changesOnly(['active'])
        && request.resource.data.active == false;
    }

    // The same batch creates the card, so the recipient's chat shows every place that they are sent to.
    function hasGuideCard(requestId, guideRequest) {
      let chatId = 'direct_' + getPairId(request.auth.uid, guideRequest.toUserId);
      let card = getAfter(/databases/$(database)/documents/chats/$(chatId)/messages/$(requestId)).data;
      return card.sentAt == request.time
        && card.body == {'place': guideRequest.destination, 'isGuide': true};
    }

    function isNewGuideRequest(requestId, guideRequest) {
      return hasExactKeys(guideRequest, ['fromFriendId', 'toUserId', 'destination', 'state', 'queuedAt', 'at'])
        && isUser(guideRequest.fromFriendId)
        && isLocationViewer(guideRequest.toUserId)
        && hasGuideCard(requestId, guideRequest)
        && guideRequest.state == 'sent'
        && request.time < guideRequest.queuedAt + duration.value(10, 'm')
        && guideRequest.at == request.time;
    }

    match /guideRequests/{requestId} {
      allow read: if isUser(resource.data.fromFriendId)
        || isUser(resource.data.toUserId);
      allow create: if isNewGuideRequest(requestId, request.resource.data);
    }

    // Tracks and works

    function isTrackContent(track) {
      return isText(track.title, 1, 60)
        && isTravelMode(track.mode)
        && track.distanceM >= 0
        && isText(track.polyline, 0, 40000)
        && track.hidesEnds is bool
        && isText(track.intro, 0, 2000)
        && isMediaList(track.media)
        && track.changeIds is list
        && track.changeIds.size() <= 50
        && track.mediaUrls is list
        && track.updatedAt == request.time;
    }

    function isNewTrack(trackId, track) {
      return isUser(track.ownerId)
        && isDocumentId(trackId)
        && track.size() == 20
        && track.source in ['recorded', 'manual', 'imported']
        && (track.durationS == null || track.durationS >= 0)
        && track.pointChunkCount is int
        && track.hiddenZones is list
        && track.hiddenZones.size() <= 4
        && track.createdAt is timestamp
        && track.revision == 1
        && track.status == 'draft'
        && track.publishedRevision == null
        && track.deletedAt == null;
    }

    function isTrackPlace(place) {
      return place.size() == 6
        && place.order is int
        && place.order >= 0
        && place.order < 50
        && hasCoordinate(place)
        && isText(place.name, 1, 200)
        && isText(place.text, 0, 2000)
        && isMediaList(place.media);
    }

    function isPointChunk(chunk) {
      return hasExactKeys(chunk, ['polyline', 'timeDeltas', 'elevations', 'segmentStarts'])
        && isText(chunk.polyline, 1, 60000)
        && isText(chunk.timeDeltas, 0, 90000)
        && isText(chunk.elevations, 0, 45000)
        && chunk.segmentStarts is list;
    }

    match /tracks/{trackId} {
      function ownsTrack() {
        return isUser(get(/databases/$(database)/documents/tracks/$(trackId)).data.ownerId);
      }

      // A new track and its places arrive in one commit. Repeated look-ups of one document are cached,
      // and count once towards the limit of 20 per commit.
      function canEditTrack() {
        let track = getAfter(/databases/$(database)/documents/tracks/$(trackId)).data;
        return isUser(track.ownerId)
          && track.deletedAt == null;
      }

      // A phone looks a new track up before it uploads it.
      allow get: if isSignedIn()
        && resource == null;
      allow read: if isUser(resource.data.ownerId);
      allow create: if isNewTrack(trackId, request.resource.data)
        && isTrackContent(request.resource.data);
      allow update: if isUser(resource.data.ownerId)
        && resource.data.deletedAt == null
        && request.resource.data.revision == resource.data.revision + 1
        && changesOnly(['title', 'mode', 'distanceM', 'polyline', 'hidesEnds', 'intro', 'media', 'revision',
          'changeIds', 'mediaUrls', 'updatedAt'])
        && isTrackContent(request.resource.data);

      match /places/{placeId} {
        allow read: if ownsTrack();
        allow create, update: if canEditTrack()
          && isDocumentId(placeId)
          && isTrackPlace(request.resource.data);
        allow delete: if canEditTrack();
      }

      match /pointChunks/{index} {
        allow read: if ownsTrack();
        allow create, update: if canEditTrack()
          && index.matches('\\d{1,6}')
          && isPointChunk(request.resource.data);
      }
    }

    function isReadableWork(work) {
      return isSignedIn()
        && (work.status == 'visible' || isUser(work.ownerId));
    }

    function canReadWork(trackId) {
      return isReadableWork(get(/databases/$(database)/documents/works/$(trackId)).data);
    }

    match /works/{trackId} {
      allow read: if isReadableWork(resource.data);

      match /places/{placeId} {
        allow read: if canReadWork(trackId);
      }
    }

    // Community

    // Up to nine images, or one video.
    function isPostMedia(items) {
      let count = items.size();
      return isMediaList(items)
        && count <= 9
        && (count < 1 || items[0].kind == 'image' || (count == 1 && items[0].kind == 'video'))
        && (count < 2 || items[1].kind == 'image')
        && (count < 3 || items[2].kind == 'image')
        && (count < 4 || items[3].kind == 'image')
        && (count < 5 || items[4].kind == 'image')
        && (count < 6 || items[5].kind == 'image')
        && (count < 7 || items[6].kind == 'image')
        && (count < 8 || items[7].kind == 'image')
        && (count < 9 || items[8].kind == 'image');
    }

    function isPostContent(post) {
      return post.category in ['cars', 'tips', 'moto', 'travel', 'food']
        && isText(post.title, 1, 60)
        && isText(post.body, 0, 5000)
        && (post.trackId == null || isDocumentId(post.trackId))
        && isPostMedia(post.media);
    }

    function isNewContribution(id, data) {
      return isUser(data.authorId)
        && isDocumentId(id)
        && data.status == 'visible'
        && data.createdAt == request.time;
    }

    function canReadContribution(data) {
      return isSignedIn()
        && (data.status == 'visible' || isUser(data.authorId));
    }

    function isNewPost(postId, post) {
      return isNewContribution(postId, post)
        && post.size() == 11
        && post.likeCount == 0
        && post.commentCount == 0
        && post.editedAt == null
        && !exists(/databases/$(database)/documents/deletedPosts/$(postId))
        && isPostContent(post);
    }

    match /posts/{postId} {
      // Saving reads the post first, to learn whether an earlier attempt has created it.
      allow get: if isSignedIn()
        && resource == null;
      allow read: if canReadContribution(resource.data);
      allow create: if isNewPost(postId, request.resource.data);
      allow update: if isUser(resource.data.authorId)
        && resource.data.status == 'visible'
        && changesOnly(['category', 'title', 'body', 'trackId', 'media', 'editedAt'])
        && request.resource.data.editedAt == request.time
        && isPostContent(request.resource.data);
    }

    // Comments and likes, under a post or a work.
    match /{itemCollection}/{itemId} {
      function getItem() {
        return get(/databases/$(database)/documents/$(itemCollection)/$(itemId)).data;
      }

      function acceptsReactions() {
        return itemCollection in ['posts', 'works']
          && getItem().status == 'visible';
      }

      function canReadItem(item) {
        return item.status == 'visible' || isUser(item[itemCollection == 'posts' ? 'authorId' : 'ownerId']);
      }

      match /comments/{commentId} {
        allow read: if canReadContribution(resource.data)
          && canReadItem(getItem());
        allow create: if isNewContribution(commentId, request.resource.data)
          && hasExactKeys(request.resource.data, ['authorId', 'body', 'status', 'createdAt'])
          && isText(request.resource.data.body, 1, 500)
          && acceptsReactions();
        // A hidden comment stays, so that its author cannot create it again.
        allow delete: if isUser(resource.data.authorId)
          && resource.data.status == 'visible';
      }

      match /likes/{userId} {
        // A replayed like is an update that changes nothing.
        allow create, update: if isUser(userId)
          && request.resource.data == {'userId': userId, 'itemPath': itemCollection + '/' + itemId}
          && acceptsReactions();
        allow delete: if isUser(userId);
      }
    }

    match /{itemPath=**}/likes/{likeId} {
      allow read: if isUser(resource.data.userId);
    }

    // Moderation

    // A comment's id is unique only under its item, so its targetId joins both ids.
    function isNewReport(reportId, report) {
      let segments = report.targetPath.split('/');
      let collectionPatterns = {'post': 'posts', 'track': 'works', 'comment': '(posts|works)/[\\w-]{1,256}/comments'};
      return isUser(report.reporterId)
        && hasExactKeys(report, ['targetType', 'targetId', 'targetPath', 'reporterId', 'reason', 'state', 'createdAt'])
        && reportId == [report.targetType, report.targetId, report.reporterId].join('_')
        && report.targetPath.matches(collectionPatterns[report.targetType] + '/[\\w-]{1,256}')
        && report.targetId == (report.targetType == 'comment' ? segments[1] + '_' + segments[3] : segments[1])
        && report.reason in ['spam', 'harassment', 'dangerous', 'inappropriate', 'privacy', 'other']
        && report.state == 'open'
        && report.createdAt == request.time;
    }

    match /reports/{reportId} {
      allow read: if isModerator();
      allow create: if isNewReport(reportId, request.resource.data);
    }
  }
}
