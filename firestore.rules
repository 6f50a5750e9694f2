rules_version = '2';

// A path or operation that no rule allows is denied. The Admin SDK bypasses these rules.
// The length limits repeat domain/limits.ts, and test/rules/ checks that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function isVerified() {
      return request.auth != null && request.auth.token.get('email_verified', false) == true;
    }

    function isOwner(uid) {
      return isVerified() && request.auth.uid == uid;
    }

    // An ID token stays valid for up to an hour after deleteAccount removes users/{uid}.
    function hasAccount() {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isSupportAgent() {
      return isVerified() && request.auth.token.get('role', '') == 'support' && hasAccount();
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength && value.trim() != '';
    }

    function matchesPattern(value, pattern) {
      return value is string && value.matches(pattern);
    }

    function isNumberInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isPhoneAbsentOrValid(data) {
      return !('phone' in data) || matchesPattern(data.phone, '[+]1[0-9]{10}');
    }

    match /restaurants/{restaurantId} {
      allow read;

      match /menuCategories/{categoryId} {
        allow read;
      }
    }

    match /users/{uid} {
      function isValidProfileUpdate(profile) {
        let changedFields = profile.diff(resource.data).affectedKeys();
        return changedFields.hasOnly(['name', 'phone'])
          && (!('name' in changedFields) || isText(profile.get('name', ''), 100))
          && (!('phone' in changedFields) || isPhoneAbsentOrValid(profile));
      }

      allow get: if isOwner(uid);
      allow update: if isOwner(uid) && isValidProfileUpdate(request.resource.data);

      match /addresses/{addressId} {
        function isValidAddress(address) {
          let requiredFields = ['userId', 'label', 'line1', 'city', 'state', 'zip', 'lat', 'lng'];
          return address.keys().hasAll(requiredFields)
            && address.keys().hasOnly(requiredFields.concat(['id', 'line2', 'phone']))
            && address.userId == uid
            && address.get('id', addressId) == addressId
            && isText(address.label, 100)
            && isText(address.line1, 100)
            && (!('line2' in address) || isText(address.line2, 100))
            && isText(address.city, 100)
            && matchesPattern(address.state, '[A-Z]{2}')
            && matchesPattern(address.zip, '[0-9]{5}')
            && isPhoneAbsentOrValid(address)
            && isNumberInRange(address.lat, -90, 90)
            && isNumberInRange(address.lng, -180, 180);
        }

        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid) && isValidAddress(request.resource.data) && hasAccount();
        allow delete: if isOwner(uid) && hasAccount();
      }

      match /paymentMethods/{paymentMethodId} {
        allow read: if isOwner(uid);
      }

      match /notifications/{notificationId} {
        allow read: if isOwner(uid);
      }
    }

    match /orders/{orderId} {
      allow read: if isOwner(resource.data.userId) || isSupportAgent();

      match /messages/{messageId} {
        function getOrderPath() {
          return /databases/$(database)/documents/orders/$(orderId);
        }

        function isOrderOwner() {
          return isVerified() && isOwner(get(getOrderPath()).data.userId);
        }

        function hasAuthorRole(authorRole) {
          return (authorRole == 'diner' && isOrderOwner() && hasAccount())
            || (authorRole == 'support' && isSupportAgent() && exists(getOrderPath()));
        }

        function isValidMessage(message) {
          let fields = ['authorId', 'authorRole', 'text', 'createdAt'];
          return message.keys().hasAll(fields)
            && message.keys().hasOnly(fields)
            && isOwner(message.authorId)
            && isText(message.text, 2000)
            && message.createdAt == request.time
            && hasAuthorRole(message.authorRole);
        }

        allow read: if isOrderOwner() || isSupportAgent();
        allow create: if isValidMessage(request.resource.data);
      }
    }

    // A support console's inbox is one collection group query over the messages of every order.
    match /{orderPath=**}/messages/{messageId} {
      allow list: if isSupportAgent();
    }
  }
}
