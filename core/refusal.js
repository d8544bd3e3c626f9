/** A "no" that the user can understand. The server sends it as is; the app shows its message. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** `fields` maps each wrong field to the sentence shown under it. */
export function invalid(fields) {
  return new Refusal(400, 'invalid', Object.values(fields)[0], { fields });
}

export function notFound(noun) {
  return new Refusal(404, 'not_found', `This ${noun} is no longer available.`);
}

export function conflict(code, message, details) {
  return new Refusal(409, code, message, details);
}
