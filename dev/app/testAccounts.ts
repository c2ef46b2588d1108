/** The seeded accounts. The dev server accepts dev:<subject> as their ID token. */
export const TEST_ACCOUNTS = [
  { subject: 'layla', name: 'ليلى خليل', description: 'Customer with requests in every status' },
  { subject: 'omar', name: 'عمر النجار', description: 'Customer with no requests' },
  { subject: 'samer', name: 'سامر عودة', description: 'Plumber with jobs in every stage' },
  { subject: 'mahmoud', name: 'محمود ناصر', description: 'Competing plumber' },
  { subject: 'nader', name: 'نادر قاسم', description: 'Electrician' },
  { subject: 'rami', name: 'رامي حمدان', description: 'Applicant awaiting review' },
  { subject: 'reviewer', name: 'نور حداد', description: 'Reviewer' },
];
