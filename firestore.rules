rules_version = '2';

// Rules check the owner, the keys, the types and the sizes. The domain schemas also check the
// values of enumerations; the rules do not, so that a new value needs no deployment.
// They check no reference between documents: a transaction may read at most 20 from its rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // An ID token outlives a deletion or a revocation by up to an hour.
    function isSessionValid(account) {
      let validAfter = account.get('sessionsValidAfter', null);
      return account.get('deletedAt', null) == null
        && (validAfter == null || request.auth.token.auth_time * 1000 >= validAfter);
    }

    function isOwner(uid) {
      let accountPath = /databases/$(database)/documents/accounts/$(uid);
      return request.auth != null && request.auth.uid == uid
        && (!exists(accountPath) || isSessionValid(get(accountPath).data));
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    function isOptionalTimestamp(value) {
      return value == null || value is int;
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isLevel(value) {
      return value in [1, 2, 3, 4, 5];
    }

    function isList(value, maxCount) {
      return value is list && value.size() <= maxCount;
    }

    // Rules have no loop, so the joined length bounds the items.
    function isTextList(value, maxCount, maxItemLength) {
      return isList(value, maxCount) && value.join('').size() <= maxCount * maxItemLength;
    }

    function hasCoordinates(data) {
      return isInRange(data.lat, -90, 90) && isInRange(data.lon, -180, 180);
    }

    // A missing field fails its own check, so `hasOnly` completes the set of keys.
    function hasFields(data, keys) {
      return data.keys().hasOnly(keys.concat(['id', 'createdAt', 'deletedAt', 'revision']));
    }

    function isProfile(data) {
      return hasFields(data, ['language', 'styleTags', 'avoidColours', 'dressiness',
          'temperatureUnit', 'aiConsent', 'photoConsent', 'homeLocation', 'travelModeTripId',
          'onboardedAt'])
        && data.id == 'main'
        && isText(data.language, 32)
        && isTextList(data.styleTags, 12, 32)
        && isTextList(data.avoidColours, 13, 32)
        && isLevel(data.dressiness)
        && isText(data.temperatureUnit, 32)
        && data.aiConsent is bool
        && data.photoConsent is bool
        && (data.homeLocation == null
          || (data.homeLocation.keys().hasOnly(['lat', 'lon', 'name'])
            && hasCoordinates(data.homeLocation)
            && isText(data.homeLocation.name, 80)))
        && isOptionalId(data.travelModeTripId)
        && isOptionalTimestamp(data.onboardedAt);
    }

    function isGarment(data) {
      return hasFields(data, ['name', 'type', 'category', 'colours', 'material', 'care', 'fit',
          'pattern', 'occasions', 'estimatedFields', 'warmth', 'formality', 'isWaterResistant',
          'wearsPerWash', 'price', 'isBasic', 'batchId', 'isDraft', 'coverPhotoId', 'laundryState',
          'laundryLoadId', 'wearCountSinceWash', 'lastWornAt'])
        && isText(data.name, 80)
        && isText(data.type, 32)
        && isText(data.category, 32)
        && isTextList(data.colours, 3, 32)
        && isOptionalText(data.material, 32)
        && isTextList(data.care, 4, 32)
        && isOptionalText(data.fit, 32)
        && isOptionalText(data.pattern, 32)
        && isTextList(data.occasions, 13, 32)
        && isTextList(data.estimatedFields, 7, 32)
        && isLevel(data.warmth)
        && isLevel(data.formality)
        && data.isWaterResistant is bool
        && (data.wearsPerWash == null || isInRange(data.wearsPerWash, 1, 99))
        && (data.price == null || isInRange(data.price, 0, 1000000))
        && data.isBasic is bool
        && isOptionalId(data.batchId)
        && data.isDraft is bool
        && isOptionalId(data.coverPhotoId)
        && isText(data.laundryState, 32)
        && isOptionalId(data.laundryLoadId)
        && isCount(data.wearCountSinceWash)
        && isOptionalTimestamp(data.lastWornAt);
    }

    function isGarmentPhoto(data) {
      return hasFields(data, ['garmentId', 'remoteKey', 'bgRemovedKey', 'bgRemoved', 'transform'])
        && isId(data.garmentId)
        && isOptionalId(data.remoteKey)
        && isOptionalId(data.bgRemovedKey)
        && data.bgRemoved is bool
        && data.transform.keys().hasOnly(['x', 'y', 'scale', 'rotation'])
        && data.transform.x is number
        && data.transform.y is number
        && data.transform.scale is number
        && data.transform.rotation is number;
    }

    function isOutfit(data) {
      return hasFields(data, ['itemIds', 'source', 'promptText', 'occasion', 'headline', 'reasons',
          'rating', 'status', 'wornAt'])
        && isTextList(data.itemIds, 16, 128)
        && isText(data.source, 32)
        && isOptionalText(data.promptText, 1000)
        && isOptionalText(data.occasion, 32)
        && isText(data.headline, 200)
        && isList(data.reasons, 4)
        && (data.rating == null || isInRange(data.rating, 0, 10))
        && isText(data.status, 32)
        && isOptionalTimestamp(data.wornAt);
    }

    function isWear(data) {
      return hasFields(data, ['outfitId', 'date', 'itemIds', 'reviewedAt'])
        && isId(data.outfitId)
        && isDate(data.date)
        && isTextList(data.itemIds, 16, 128)
        && isOptionalTimestamp(data.reviewedAt);
    }

    function isFeedback(data) {
      return hasFields(data, ['outfitId', 'kind', 'tags', 'pieces'])
        && isOptionalId(data.outfitId)
        && isText(data.kind, 32)
        && isTextList(data.tags, 8, 32)
        && isList(data.pieces, 16);
    }

    function isQuickPrompt(data) {
      return hasFields(data, ['text', 'pinnedItemIds'])
        && isText(data.text, 200)
        && isTextList(data.pinnedItemIds, 200, 128);
    }

    function isLaundryLoad(data) {
      return hasFields(data, ['garmentIds', 'startedAt', 'durationMin', 'finishedAt'])
        && isTextList(data.garmentIds, 300, 128)
        && isCount(data.startedAt)
        && isInRange(data.durationMin, 1, 480)
        && isOptionalTimestamp(data.finishedAt);
    }

    function isTrip(data) {
      return hasFields(data, ['lat', 'lon', 'destinationName', 'timeZone', 'startDate', 'endDate',
          'days', 'unpackedAt'])
        && hasCoordinates(data)
        && isText(data.destinationName, 80)
        && isText(data.timeZone, 64)
        && isDate(data.startDate)
        && isDate(data.endDate)
        && data.days is map && data.days.size() <= 30
        && isOptionalTimestamp(data.unpackedAt);
    }

    function isPackingItem(data) {
      return hasFields(data, ['tripId', 'garmentId', 'text', 'packed', 'addedBy'])
        && isId(data.tripId)
        && isOptionalId(data.garmentId)
        && isOptionalText(data.text, 80)
        && data.packed is bool
        && isText(data.addedBy, 32);
    }

    function isNotification(data) {
      return hasFields(data, ['title', 'body', 'read', 'target'])
        && isText(data.title, 200)
        && isText(data.body, 600)
        && data.read is bool
        && data.target.keys().hasOnly(['screen', 'id'])
        && isText(data.target.screen, 32)
        && isOptionalId(data.target.id);
    }

    function isSyncedDocument(collection, id, data) {
      return isId(id) && data.id == id
        && isCount(data.createdAt)
        && isOptionalTimestamp(data.deletedAt)
        && isCount(data.revision)
        && ((collection == 'garments' && isGarment(data))
          || (collection == 'garmentPhotos' && isGarmentPhoto(data))
          || (collection == 'profiles' && isProfile(data))
          || (collection == 'outfits' && isOutfit(data))
          || (collection == 'wears' && isWear(data))
          || (collection == 'feedback' && isFeedback(data))
          || (collection == 'quickPrompts' && isQuickPrompt(data))
          || (collection == 'laundryLoads' && isLaundryLoad(data))
          || (collection == 'trips' && isTrip(data))
          || (collection == 'packingItems' && isPackingItem(data))
          || (collection == 'notifications' && isNotification(data)));
    }

    // Neither `revision + 1` nor create-only operations are enforced: a transaction that loses a
    // race would then be denied instead of retried.
    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && request.resource.data.keys().hasOnly(['revision'])
        && isCount(request.resource.data.revision);

      // A deletion is a tombstone, so no synced document can be deleted.
      match /{collection}/{id} {
        function isSynced() {
          return collection in ['garments', 'garmentPhotos', 'profiles', 'outfits', 'wears',
            'feedback', 'quickPrompts', 'laundryLoads', 'trips', 'packingItems', 'notifications'];
        }

        allow read: if isSynced() && isOwner(uid);
        allow create, update: if isSynced() && isOwner(uid)
          && isSyncedDocument(collection, id, request.resource.data);
      }

      match /operations/{id} {
        allow get: if isOwner(uid);
        allow create, update: if isOwner(uid) && isId(id)
          && request.resource.data.keys().hasOnly(['expiresAt'])
          && request.resource.data.expiresAt is timestamp;
      }

      match /media/{key} {
        allow get, delete: if isOwner(uid);
        allow create, update: if isOwner(uid) && isId(key)
          && get(/databases/$(database)/documents/users/$(uid)/profiles/main).data.photoConsent == true
          && request.resource.data.keys().hasOnly(['contentType', 'base64'])
          && request.resource.data.contentType in ['image/jpeg', 'image/png', 'image/webp']
          && isText(request.resource.data.base64, 950000);
      }
    }

    // Only the server writes the plan, the counters and what its models produce.
    match /accounts/{uid} {
      allow get: if isOwner(uid);

      match /{collection}/{id} {
        allow read: if collection in ['usage', 'descriptors', 'stylingNotes'] && isOwner(uid);
        // A descriptor is derived from a photo, and is deleted with it.
        allow delete: if collection == 'descriptors' && isOwner(uid);
      }
    }
  }
}
