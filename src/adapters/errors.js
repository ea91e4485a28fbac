/** The member refused a device permission that the operation needs. */
export class PermissionDeniedError extends Error {
  constructor(permission) {
    super(`Device permission denied: permission=${permission}`);
    this.name = 'PermissionDeniedError';
  }
}
