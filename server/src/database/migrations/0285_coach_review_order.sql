create index coach_applications_for_review
  on coach_applications ((status = 'pending') desc, submitted_at desc, coach_id) where is_latest;
