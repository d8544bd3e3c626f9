const selectInquiries = (db) =>
  db
    .selectFrom('inquiries')
    .innerJoin('users', 'users.id', 'inquiries.userId')
    .leftJoin('media', 'media.key', 'inquiries.screenshotKey')
    .leftJoin('abuseReports', 'abuseReports.inquiryId', 'inquiries.id')
    .selectAll('inquiries')
    .select(['abuseReports.kind as abuseKind', 'abuseReports.removedAt'])
    .select(['displayName', 'authSubject', 'media.fileName as screenshotFileName']);

/** For the operator, newest first: each Inquiry with its sender and its screenshot's file name. */
export function listInquiries(db) {
  return selectInquiries(db).orderBy('inquiries.createdAt', 'desc').execute();
}

export function readInquiry(db, id) {
  return selectInquiries(db).where('inquiries.id', '=', id).executeTakeFirst();
}
