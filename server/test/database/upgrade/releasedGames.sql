INSERT INTO cities (id, names, latitude, longitude, time_zone, is_active, sort_index) VALUES
	('8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', '{"en": "Tbilisi", "ka": "თბილისი", "ru": "Тбилиси", "uk": "Тбілісі"}', 41.6934, 44.8015, 'Asia/Tbilisi', true, 0),
	('c16d56be-27ed-4530-8b32-2da9b0c8730a', '{"en": "Batumi", "ka": "ბათუმი", "ru": "Батуми", "uk": "Батумі"}', 41.6408, 41.6306, 'Asia/Tbilisi', false, 1),
	('c0fe3bc9-c720-45b6-875a-b02ec107833a', '{"en": "Kutaisi", "ka": "ქუთაისი", "ru": "Кутаиси", "uk": "Кутаїсі"}', 42.2679, 42.6946, 'Asia/Tbilisi', false, 2),
	('6123151d-bba0-4783-a9d5-040e22430aaf', '{"en": "Rustavi", "ka": "რუსთავი", "ru": "Рустави", "uk": "Руставі"}', 41.5627, 44.9787, 'Asia/Tbilisi', false, 3),
	('c11bd1c1-8b97-47cc-b526-607741aa0bed', '{"en": "Gori", "ka": "გორი", "ru": "Гори", "uk": "Горі"}', 41.9853, 44.1129, 'Asia/Tbilisi', false, 4),
	('0ad59e4b-5ecd-492c-a1d1-e3694fe25ccd', '{"en": "Zugdidi", "ka": "ზუგდიდი", "ru": "Зугдиди", "uk": "Зугдіді"}', 42.5084, 41.868, 'Asia/Tbilisi', false, 5),
	('fc12a671-c705-4f99-beb5-e47a1860ff3d', '{"en": "Telavi", "ka": "თელავი", "ru": "Телави", "uk": "Телаві"}', 41.9196, 45.47, 'Asia/Tbilisi', false, 6);
INSERT INTO users (id, phone, telegram_id, display_name, photo_id, language, city_id, main_sport, muted_categories, is_admin, created_at, suspended_at, deleted_at) VALUES
	('e4d5ca29-1f27-46a9-b50e-165aaacec9ad', '+995557262276', NULL, 'Admin', NULL, 'en', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{}', true, '2027-03-01 06:00:00+00', NULL, NULL),
	('b932d937-6d4f-489c-a2ee-92bf0113d9be', '+995574685965', NULL, 'Manager', NULL, 'en', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{}', false, '2027-03-01 06:00:00+00', NULL, NULL),
	('ec074a3a-d0a3-4162-8523-3700374d4fcb', '+995571151669', NULL, 'Organiser', NULL, 'en', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{}', false, '2027-03-01 06:00:00+00', NULL, NULL),
	('a46e9add-4841-44c7-95bd-5f19fd463433', '+995599662847', NULL, 'Ana', NULL, 'en', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{}', false, '2027-03-01 06:00:00+00', NULL, NULL),
	('c701219b-817c-4a6e-ab36-dd14836ff2a2', '+995577879214', NULL, 'Dato', NULL, 'en', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{}', false, '2027-03-01 06:00:00+00', NULL, NULL),
	('2009a055-9d9f-4d4e-a196-1ae792c2de7e', '+995591298762', NULL, 'Elene', NULL, 'en', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{}', false, '2027-03-01 06:00:00+00', NULL, NULL),
	('0934e90d-3e0b-4c84-9173-b65acda449da', '+995577682641', NULL, 'Applicant', NULL, 'en', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{}', false, '2027-03-01 06:00:00+00', NULL, NULL),
	('c061e501-a45a-4cef-a1ec-66f7d0015b08', '+995591454856', NULL, 'Levan A.', NULL, 'en', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{}', false, '2027-03-01 06:00:00+00', NULL, NULL),
	('5733aa03-00c9-46bb-8cf2-80fac4ec3aa0', NULL, '4242', 'Tamar', NULL, 'en', NULL, 'padel', '{}', false, '2027-03-01 06:00:00+00', NULL, NULL),
	('777181c6-d951-4e08-869c-c56e25791ccb', '+995591681169', NULL, 'Luka', NULL, 'ka', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{reminders}', false, '2027-03-01 06:00:00+00', NULL, NULL),
	('5abdadca-5346-4ba9-abfe-d59578860937', '+995571835502', NULL, 'Nino', '72b49d77-ddaf-4cf0-8dff-4b35c5b93434', 'en', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{}', false, '2027-03-01 06:00:00+00', NULL, NULL),
	('5824bc07-78aa-4718-859a-194535d6d622', '+995574173921', NULL, 'Suspended', NULL, 'en', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', '{}', false, '2027-03-01 06:00:00+00', '2027-03-01 06:00:00+00', NULL),
	('8c0a7d48-0f28-4c74-ac72-3b14479d1429', NULL, NULL, NULL, NULL, 'en', NULL, 'padel', '{}', false, '2027-03-01 06:00:00+00', NULL, '2027-03-01 06:00:00+00');
INSERT INTO account_deletions (user_id, actor_id, created_at) VALUES
	('8c0a7d48-0f28-4c74-ac72-3b14479d1429', '8c0a7d48-0f28-4c74-ac72-3b14479d1429', '2027-03-01 06:00:00+00');
INSERT INTO admin_actions (id, admin_id, action, target_kind, target_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', 'userSuspended', 'user', '5824bc07-78aa-4718-859a-194535d6d622', '2027-03-01 06:00:00+00'),
	(2, 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', 'verificationUndone', 'user', '777181c6-d951-4e08-869c-c56e25791ccb', '2027-03-01 06:00:00+00'),
	(3, 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', 'resultVoided', 'match', 'cb7b9912-b775-4b01-a478-ffd09b59de42', '2027-03-01 06:00:00+00');
INSERT INTO clubs (id, revision, city_id, kind, status, name, description, address, latitude, longitude, time_zone, phone, is_phone_hidden, website_url, photo_ids, weekly_hours, booking_horizon_days, free_cancellation_hours, max_unpaid_bookings, created_at, is_pin_placed) VALUES
	('98a1aca1-2b57-424f-907c-8aaa1f611d1b', 'b89a95f5-0225-48d4-9e80-98a0c20cb209', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'managed', 'active', 'Blue Ridge Padel', '', '12 Ridge Road, Vake', 41.6934, 44.8015, 'Asia/Tbilisi', NULL, false, NULL, '{85836d72-54c3-40ef-86c1-da89227b1606}', '[[{"end": 1560, "start": 480}], [{"end": 1560, "start": 480}], [{"end": 1560, "start": 480}], [{"end": 1560, "start": 480}], [{"end": 1560, "start": 480}], [{"end": 1560, "start": 480}], [{"end": 1560, "start": 480}]]', 14, 24, 3, '2027-03-01 06:00:00+00', true);
INSERT INTO courts (id, club_id, name, sport, is_indoor, sort_index, is_archived) VALUES
	('32bff9d5-56b6-44d7-a8d6-2ca421f4bc6a', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', 'Court 1', 'padel', false, 0, false),
	('23daf816-331b-4ce4-a521-3a280f3f7d87', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', 'Court 2', 'padel', false, 1, false);
INSERT INTO tournaments (id, club_id, organiser_id, court_ids, court_price_tetri, sport, starts_at, ends_at, title, description, chat_url, entry_fee_tetri, format, max_players, points_per_game, round_count, min_rating_milli, max_rating_milli, is_verified_only, seed, status, current_round, reminded_starts_at, created_at, desk_paid_tetri) VALUES
	('1c9c9ae2-46bc-4d44-b553-238f85576bf0', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', '{32bff9d5-56b6-44d7-a8d6-2ca421f4bc6a,23daf816-331b-4ce4-a521-3a280f3f7d87}', 0, 'padel', '2027-03-01 08:00:00+00', '2027-03-01 10:00:00+00', '', '', NULL, 0, 'mexicano', 8, 21, 3, 1000, 7000, false, 905427071, 'finished', 1, NULL, '2027-03-01 06:00:00+00', 0),
	('474ce58f-cfd3-437e-91b6-7b985dac2f64', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '{32bff9d5-56b6-44d7-a8d6-2ca421f4bc6a,23daf816-331b-4ce4-a521-3a280f3f7d87}', 20000, 'padel', '2027-03-01 10:00:00+00', '2027-03-01 12:00:00+00', '', '', NULL, 2000, 'americano', 12, 21, 3, 1000, 7000, false, 237114943, 'running', 2, NULL, '2027-03-01 06:00:00+00', 0),
	('036de10b-e556-4447-9229-ccbdeb81df64', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '{32bff9d5-56b6-44d7-a8d6-2ca421f4bc6a,23daf816-331b-4ce4-a521-3a280f3f7d87}', 28000, 'padel', '2027-03-06 14:00:00+00', '2027-03-06 16:00:00+00', '', '', NULL, 0, 'americano', 8, 21, 7, 1000, 7000, false, 203882336, 'open', 0, NULL, '2027-03-01 06:00:00+00', 0);
INSERT INTO club_invitations (id, club_id, phone, inviter_id, is_declined, expires_at) VALUES
	('8d5c4a70-ec3f-4e22-9bd8-d6d553184ee9', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', '+995591298762', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', false, '2027-03-15 06:00:00+00');
INSERT INTO club_managers (club_id, user_id, created_at) VALUES
	('98a1aca1-2b57-424f-907c-8aaa1f611d1b', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', '2027-03-01 06:00:00+00');
INSERT INTO coaches (user_id, is_certified, sports, bios, is_auto_accepting, created_at) VALUES
	('c061e501-a45a-4cef-a1ec-66f7d0015b08', true, '{padel}', '{"en": "", "ka": "", "ru": "", "uk": ""}', true, '2027-03-01 06:00:00+00'),
	('0934e90d-3e0b-4c84-9173-b65acda449da', false, '{padel}', '{"en": "", "ka": "", "ru": "", "uk": ""}', false, '2027-03-01 06:00:00+00');
INSERT INTO coach_applications (coach_id, status, sports, certificate, certificate_format, review_note, submitted_at) VALUES
	('c061e501-a45a-4cef-a1ec-66f7d0015b08', 'certified', '{padel}', '\x255044462d312e37', 'pdf', '', '2027-03-01 06:00:00+00'),
	('0934e90d-3e0b-4c84-9173-b65acda449da', 'pending', '{padel}', '\x255044462d312e370a6365727469666963617465', 'pdf', '', '2027-03-01 06:00:00+00');
INSERT INTO coach_clubs (coach_id, club_id, is_accepted, weekly_hours, hours_by_date, created_at) VALUES
	('c061e501-a45a-4cef-a1ec-66f7d0015b08', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', true, '[[{"end": 1080, "start": 540}], [{"end": 1080, "start": 540}], [{"end": 1080, "start": 540}], [{"end": 1080, "start": 540}], [{"end": 1080, "start": 540}], [{"end": 1080, "start": 540}], [{"end": 1080, "start": 540}]]', '{}', '2027-03-01 06:00:00+00');
INSERT INTO hours_overrides (club_id, date, intervals) VALUES
	('98a1aca1-2b57-424f-907c-8aaa1f611d1b', '2027-03-08', '[{"end": 720, "start": 600}]');
INSERT INTO lesson_types (id, coach_id, sport, kind, duration_minutes, price_tetri) VALUES
	('dccbff2f-ed73-42c3-9b42-2a959e004503', 'c061e501-a45a-4cef-a1ec-66f7d0015b08', 'padel', 'private_lesson', 60, 8000),
	('e7f2b09b-6f52-488d-8336-db82e5f001ce', 'c061e501-a45a-4cef-a1ec-66f7d0015b08', 'padel', 'play_hour', 60, 6000);
INSERT INTO matches (id, club_id, booking_id, organiser_id, sport, match_type, starts_at, ends_at, min_rating_milli, max_rating_milli, is_verified_only, description, chat_url, status, cancellation_reason, reminded_starts_at, created_at) VALUES
	('3ddd68c9-3442-4877-b0b1-1bca56aae4e0', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', NULL, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'competitive', '2027-02-21 14:00:00+00', '2027-02-21 15:30:00+00', 1000, 7000, false, '', NULL, 'scored', NULL, NULL, '2027-02-14 14:00:00+00'),
	('cfefe93e-9e52-4b5f-a68a-7e6da7d83687', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', NULL, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'competitive', '2027-02-22 14:00:00+00', '2027-02-22 15:30:00+00', 1000, 7000, false, '', NULL, 'scored', NULL, NULL, '2027-02-15 14:00:00+00'),
	('8b1374a0-730d-4c0f-a113-e6c12c232e91', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', NULL, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'competitive', '2027-02-23 14:00:00+00', '2027-02-23 15:30:00+00', 1000, 7000, false, '', NULL, 'scored', NULL, NULL, '2027-02-16 14:00:00+00'),
	('d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', NULL, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'competitive', '2027-02-24 14:00:00+00', '2027-02-24 15:30:00+00', 1000, 7000, false, '', NULL, 'scored', NULL, NULL, '2027-02-17 14:00:00+00'),
	('2dbea57e-c4d5-4a3c-8670-d5b732362cd2', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', NULL, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'competitive', '2027-02-25 14:00:00+00', '2027-02-25 15:30:00+00', 1000, 7000, false, '', NULL, 'scored', NULL, NULL, '2027-02-18 14:00:00+00'),
	('cb7b9912-b775-4b01-a478-ffd09b59de42', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', NULL, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'competitive', '2027-02-26 14:00:00+00', '2027-02-26 15:30:00+00', 1000, 7000, false, '', NULL, 'cancelled', 'result_voided', NULL, '2027-02-19 14:00:00+00'),
	('75b32425-d8ff-4212-a7cc-92093ae1aa56', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', NULL, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'competitive', '2027-02-27 14:00:00+00', '2027-02-27 15:30:00+00', 1000, 7000, false, '', NULL, 'disputed', NULL, NULL, '2027-02-20 14:00:00+00'),
	('7bb15d87-d04e-4578-8ecf-2a903ff6af14', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', NULL, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'competitive', '2027-02-28 14:00:00+00', '2027-02-28 15:30:00+00', 1000, 7000, false, '', NULL, 'full', NULL, NULL, '2027-02-21 14:00:00+00'),
	('5fb5443e-b84f-4b30-85c1-5459f36e0def', '98a1aca1-2b57-424f-907c-8aaa1f611d1b', NULL, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'friendly', '2027-03-05 14:00:00+00', '2027-03-05 15:30:00+00', 1000, 7000, false, '', NULL, 'open', NULL, NULL, '2027-03-01 06:00:00+00');
INSERT INTO match_results (match_id, sets, is_last_set_unfinished, status, reported_by, auto_confirms_at, confirmed_by, disputed_by, dispute_reason, resolution) VALUES
	('3ddd68c9-3442-4877-b0b1-1bca56aae4e0', '[[6, 3], [6, 4]]', false, 'confirmed', '5abdadca-5346-4ba9-abfe-d59578860937', '2027-03-03 06:00:00+00', 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, NULL, NULL),
	('cfefe93e-9e52-4b5f-a68a-7e6da7d83687', '[[6, 3], [6, 4]]', false, 'confirmed', '5abdadca-5346-4ba9-abfe-d59578860937', '2027-03-03 06:00:00+00', 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, NULL, NULL),
	('8b1374a0-730d-4c0f-a113-e6c12c232e91', '[[6, 3], [6, 4]]', false, 'confirmed', '5abdadca-5346-4ba9-abfe-d59578860937', '2027-03-03 06:00:00+00', 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, NULL, NULL),
	('d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', '[[6, 3], [6, 4]]', false, 'confirmed', '5abdadca-5346-4ba9-abfe-d59578860937', '2027-03-03 06:00:00+00', 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, NULL, NULL),
	('2dbea57e-c4d5-4a3c-8670-d5b732362cd2', '[[6, 3], [6, 4]]', false, 'confirmed', '5abdadca-5346-4ba9-abfe-d59578860937', '2027-03-03 06:00:00+00', 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, NULL, NULL),
	('cb7b9912-b775-4b01-a478-ffd09b59de42', '[[6, 3], [6, 4]]', false, 'voided', '5abdadca-5346-4ba9-abfe-d59578860937', '2027-03-03 06:00:00+00', NULL, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'We won the second set', 'voided'),
	('75b32425-d8ff-4212-a7cc-92093ae1aa56', '[[6, 3], [6, 4]]', false, 'disputed', '5abdadca-5346-4ba9-abfe-d59578860937', '2027-03-03 06:00:00+00', NULL, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'We won the second set', NULL),
	('7bb15d87-d04e-4578-8ecf-2a903ff6af14', '[[6, 3], [6, 4]]', false, 'pending', '5abdadca-5346-4ba9-abfe-d59578860937', '2027-03-03 06:00:00+00', NULL, NULL, NULL, NULL);
INSERT INTO match_seats (match_id, starts_at, ends_at, match_status, seat_index, user_id, guest_name, before_milli, after_milli, k_factor_milli, expected_score) VALUES
	('3ddd68c9-3442-4877-b0b1-1bca56aae4e0', '2027-02-21 14:00:00+00', '2027-02-21 15:30:00+00', 'scored', 0, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, 3000, 3180, 300, 0.5),
	('3ddd68c9-3442-4877-b0b1-1bca56aae4e0', '2027-02-21 14:00:00+00', '2027-02-21 15:30:00+00', 'scored', 1, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, 3000, 3180, 300, 0.5),
	('3ddd68c9-3442-4877-b0b1-1bca56aae4e0', '2027-02-21 14:00:00+00', '2027-02-21 15:30:00+00', 'scored', 2, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, 3000, 2820, 300, 0.5),
	('3ddd68c9-3442-4877-b0b1-1bca56aae4e0', '2027-02-21 14:00:00+00', '2027-02-21 15:30:00+00', 'scored', 3, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', NULL, 3000, 2820, 300, 0.5),
	('cfefe93e-9e52-4b5f-a68a-7e6da7d83687', '2027-02-22 14:00:00+00', '2027-02-22 15:30:00+00', 'scored', 0, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, 3180, 3311, 300, 0.6347433350523167),
	('cfefe93e-9e52-4b5f-a68a-7e6da7d83687', '2027-02-22 14:00:00+00', '2027-02-22 15:30:00+00', 'scored', 1, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, 3180, 3311, 300, 0.6347433350523167),
	('cfefe93e-9e52-4b5f-a68a-7e6da7d83687', '2027-02-22 14:00:00+00', '2027-02-22 15:30:00+00', 'scored', 2, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, 2820, 2689, 300, 0.3652566649476832),
	('cfefe93e-9e52-4b5f-a68a-7e6da7d83687', '2027-02-22 14:00:00+00', '2027-02-22 15:30:00+00', 'scored', 3, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', NULL, 2820, 2689, 300, 0.3652566649476832),
	('8b1374a0-730d-4c0f-a113-e6c12c232e91', '2027-02-23 14:00:00+00', '2027-02-23 15:30:00+00', 'scored', 0, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, 3311, 3411, 300, 0.7220805321325195),
	('8b1374a0-730d-4c0f-a113-e6c12c232e91', '2027-02-23 14:00:00+00', '2027-02-23 15:30:00+00', 'scored', 1, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, 3311, 3411, 300, 0.7220805321325195),
	('8b1374a0-730d-4c0f-a113-e6c12c232e91', '2027-02-23 14:00:00+00', '2027-02-23 15:30:00+00', 'scored', 2, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, 2689, 2589, 300, 0.2779194678674805),
	('8b1374a0-730d-4c0f-a113-e6c12c232e91', '2027-02-23 14:00:00+00', '2027-02-23 15:30:00+00', 'scored', 3, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', NULL, 2689, 2589, 300, 0.2779194678674805),
	('d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', '2027-02-24 14:00:00+00', '2027-02-24 15:30:00+00', 'scored', 0, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, 3411, 3451, 150, 0.7793386721622803),
	('d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', '2027-02-24 14:00:00+00', '2027-02-24 15:30:00+00', 'scored', 1, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, 3411, 3451, 150, 0.7793386721622803),
	('d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', '2027-02-24 14:00:00+00', '2027-02-24 15:30:00+00', 'scored', 2, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, 2589, 2549, 150, 0.2206613278377197),
	('d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', '2027-02-24 14:00:00+00', '2027-02-24 15:30:00+00', 'scored', 3, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', NULL, 2589, 2549, 150, 0.2206613278377197),
	('2dbea57e-c4d5-4a3c-8670-d5b732362cd2', '2027-02-25 14:00:00+00', '2027-02-25 15:30:00+00', 'scored', 0, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, 3451, 3487, 150, 0.7997321549170413),
	('2dbea57e-c4d5-4a3c-8670-d5b732362cd2', '2027-02-25 14:00:00+00', '2027-02-25 15:30:00+00', 'scored', 1, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, 3451, 3487, 150, 0.7997321549170413),
	('2dbea57e-c4d5-4a3c-8670-d5b732362cd2', '2027-02-25 14:00:00+00', '2027-02-25 15:30:00+00', 'scored', 2, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, 2549, 2513, 150, 0.20026784508295867),
	('2dbea57e-c4d5-4a3c-8670-d5b732362cd2', '2027-02-25 14:00:00+00', '2027-02-25 15:30:00+00', 'scored', 3, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', NULL, 2549, 2513, 150, 0.20026784508295867),
	('cb7b9912-b775-4b01-a478-ffd09b59de42', '2027-02-26 14:00:00+00', '2027-02-26 15:30:00+00', 'cancelled', 0, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, NULL, NULL, NULL, NULL),
	('cb7b9912-b775-4b01-a478-ffd09b59de42', '2027-02-26 14:00:00+00', '2027-02-26 15:30:00+00', 'cancelled', 1, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, NULL, NULL, NULL, NULL),
	('cb7b9912-b775-4b01-a478-ffd09b59de42', '2027-02-26 14:00:00+00', '2027-02-26 15:30:00+00', 'cancelled', 2, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, NULL, NULL, NULL, NULL),
	('cb7b9912-b775-4b01-a478-ffd09b59de42', '2027-02-26 14:00:00+00', '2027-02-26 15:30:00+00', 'cancelled', 3, '8c0a7d48-0f28-4c74-ac72-3b14479d1429', NULL, NULL, NULL, NULL, NULL),
	('75b32425-d8ff-4212-a7cc-92093ae1aa56', '2027-02-27 14:00:00+00', '2027-02-27 15:30:00+00', 'disputed', 0, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, NULL, NULL, NULL, NULL),
	('75b32425-d8ff-4212-a7cc-92093ae1aa56', '2027-02-27 14:00:00+00', '2027-02-27 15:30:00+00', 'disputed', 1, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, NULL, NULL, NULL, NULL),
	('75b32425-d8ff-4212-a7cc-92093ae1aa56', '2027-02-27 14:00:00+00', '2027-02-27 15:30:00+00', 'disputed', 2, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, NULL, NULL, NULL, NULL),
	('75b32425-d8ff-4212-a7cc-92093ae1aa56', '2027-02-27 14:00:00+00', '2027-02-27 15:30:00+00', 'disputed', 3, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', NULL, NULL, NULL, NULL, NULL),
	('7bb15d87-d04e-4578-8ecf-2a903ff6af14', '2027-02-28 14:00:00+00', '2027-02-28 15:30:00+00', 'full', 0, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, NULL, NULL, NULL, NULL),
	('7bb15d87-d04e-4578-8ecf-2a903ff6af14', '2027-02-28 14:00:00+00', '2027-02-28 15:30:00+00', 'full', 1, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, NULL, NULL, NULL, NULL),
	('7bb15d87-d04e-4578-8ecf-2a903ff6af14', '2027-02-28 14:00:00+00', '2027-02-28 15:30:00+00', 'full', 2, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, NULL, NULL, NULL, NULL),
	('7bb15d87-d04e-4578-8ecf-2a903ff6af14', '2027-02-28 14:00:00+00', '2027-02-28 15:30:00+00', 'full', 3, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', NULL, NULL, NULL, NULL, NULL),
	('5fb5443e-b84f-4b30-85c1-5459f36e0def', '2027-03-05 14:00:00+00', '2027-03-05 15:30:00+00', 'open', 0, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, NULL, NULL, NULL, NULL),
	('5fb5443e-b84f-4b30-85c1-5459f36e0def', '2027-03-05 14:00:00+00', '2027-03-05 15:30:00+00', 'open', 1, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, NULL, NULL, NULL, NULL),
	('5fb5443e-b84f-4b30-85c1-5459f36e0def', '2027-03-05 14:00:00+00', '2027-03-05 15:30:00+00', 'open', 2, NULL, 'Gio', NULL, NULL, NULL, NULL);
INSERT INTO notifications (id, user_id, type, params, actor_id, path, is_read, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', 'account.coachApplied', '{}', '0934e90d-3e0b-4c84-9173-b65acda449da', '/admin?section=coaches', false, '2027-03-01 06:00:00+00'),
	(2, '2009a055-9d9f-4d4e-a196-1ae792c2de7e', 'clubs.invited', '{"clubName": "Blue Ridge Padel"}', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', '/club-invitations', false, '2027-03-01 06:00:00+00'),
	(3, 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', 'account.playerReported', '{}', '5abdadca-5346-4ba9-abfe-d59578860937', '/admin?section=reports', false, '2027-03-01 06:00:00+00'),
	(4, '777181c6-d951-4e08-869c-c56e25791ccb', 'account.levelVerified', '{"ratingMilli": 5500}', 'c061e501-a45a-4cef-a1ec-66f7d0015b08', '/profile', false, '2027-03-01 06:00:00+00'),
	(5, '777181c6-d951-4e08-869c-c56e25791ccb', 'account.verificationUndone', '{"ratingMilli": 3000}', 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', '/profile', false, '2027-03-01 06:00:00+00'),
	(6, '2009a055-9d9f-4d4e-a196-1ae792c2de7e', 'account.levelVerified', '{"ratingMilli": 4200}', 'c061e501-a45a-4cef-a1ec-66f7d0015b08', '/profile', false, '2027-03-01 06:00:00+00'),
	(7, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-21T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/3ddd68c9-3442-4877-b0b1-1bca56aae4e0', false, '2027-03-01 06:00:00+00'),
	(8, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-21T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/3ddd68c9-3442-4877-b0b1-1bca56aae4e0', false, '2027-03-01 06:00:00+00'),
	(9, '5abdadca-5346-4ba9-abfe-d59578860937', 'matches.resultConfirmed', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-21T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/3ddd68c9-3442-4877-b0b1-1bca56aae4e0', false, '2027-03-01 06:00:00+00'),
	(10, '777181c6-d951-4e08-869c-c56e25791ccb', 'matches.resultConfirmed', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-21T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/3ddd68c9-3442-4877-b0b1-1bca56aae4e0', false, '2027-03-01 06:00:00+00'),
	(11, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.resultConfirmed', '{"score": "3–6 4–6", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-21T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/3ddd68c9-3442-4877-b0b1-1bca56aae4e0', false, '2027-03-01 06:00:00+00'),
	(12, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-22T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/cfefe93e-9e52-4b5f-a68a-7e6da7d83687', false, '2027-03-01 06:00:00+00'),
	(13, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-22T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/cfefe93e-9e52-4b5f-a68a-7e6da7d83687', false, '2027-03-01 06:00:00+00'),
	(14, '5abdadca-5346-4ba9-abfe-d59578860937', 'matches.resultConfirmed', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-22T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/cfefe93e-9e52-4b5f-a68a-7e6da7d83687', false, '2027-03-01 06:00:00+00'),
	(15, '777181c6-d951-4e08-869c-c56e25791ccb', 'matches.resultConfirmed', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-22T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/cfefe93e-9e52-4b5f-a68a-7e6da7d83687', false, '2027-03-01 06:00:00+00'),
	(16, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.resultConfirmed', '{"score": "3–6 4–6", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-22T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/cfefe93e-9e52-4b5f-a68a-7e6da7d83687', false, '2027-03-01 06:00:00+00'),
	(17, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-23T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/8b1374a0-730d-4c0f-a113-e6c12c232e91', false, '2027-03-01 06:00:00+00'),
	(18, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-23T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/8b1374a0-730d-4c0f-a113-e6c12c232e91', false, '2027-03-01 06:00:00+00'),
	(19, '5abdadca-5346-4ba9-abfe-d59578860937', 'matches.resultConfirmed', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-23T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/8b1374a0-730d-4c0f-a113-e6c12c232e91', false, '2027-03-01 06:00:00+00'),
	(20, '777181c6-d951-4e08-869c-c56e25791ccb', 'matches.resultConfirmed', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-23T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/8b1374a0-730d-4c0f-a113-e6c12c232e91', false, '2027-03-01 06:00:00+00'),
	(21, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.resultConfirmed', '{"score": "3–6 4–6", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-23T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/8b1374a0-730d-4c0f-a113-e6c12c232e91', false, '2027-03-01 06:00:00+00'),
	(22, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-24T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', false, '2027-03-01 06:00:00+00'),
	(23, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-24T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', false, '2027-03-01 06:00:00+00'),
	(24, '5abdadca-5346-4ba9-abfe-d59578860937', 'matches.resultConfirmed', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-24T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', false, '2027-03-01 06:00:00+00'),
	(25, '777181c6-d951-4e08-869c-c56e25791ccb', 'matches.resultConfirmed', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-24T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', false, '2027-03-01 06:00:00+00'),
	(26, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.resultConfirmed', '{"score": "3–6 4–6", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-24T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/d9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', false, '2027-03-01 06:00:00+00'),
	(27, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-25T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/2dbea57e-c4d5-4a3c-8670-d5b732362cd2', false, '2027-03-01 06:00:00+00'),
	(28, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-25T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/2dbea57e-c4d5-4a3c-8670-d5b732362cd2', false, '2027-03-01 06:00:00+00'),
	(29, '5abdadca-5346-4ba9-abfe-d59578860937', 'matches.resultConfirmed', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-25T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/2dbea57e-c4d5-4a3c-8670-d5b732362cd2', false, '2027-03-01 06:00:00+00'),
	(30, '777181c6-d951-4e08-869c-c56e25791ccb', 'matches.resultConfirmed', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-25T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/2dbea57e-c4d5-4a3c-8670-d5b732362cd2', false, '2027-03-01 06:00:00+00'),
	(31, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.resultConfirmed', '{"score": "3–6 4–6", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-25T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/2dbea57e-c4d5-4a3c-8670-d5b732362cd2', false, '2027-03-01 06:00:00+00'),
	(32, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-26T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/cb7b9912-b775-4b01-a478-ffd09b59de42', false, '2027-03-01 06:00:00+00'),
	(34, '5abdadca-5346-4ba9-abfe-d59578860937', 'matches.resultDisputed', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-02-26T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/cb7b9912-b775-4b01-a478-ffd09b59de42', false, '2027-03-01 06:00:00+00'),
	(35, '777181c6-d951-4e08-869c-c56e25791ccb', 'matches.resultDisputed', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-02-26T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/cb7b9912-b775-4b01-a478-ffd09b59de42', false, '2027-03-01 06:00:00+00'),
	(37, 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', 'matches.disputeOpened', '{}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/admin?section=disputes', false, '2027-03-01 06:00:00+00'),
	(38, '5abdadca-5346-4ba9-abfe-d59578860937', 'matches.resultVoided', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-02-26T18:00:00+04:00"}', 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', '/matches/cb7b9912-b775-4b01-a478-ffd09b59de42', false, '2027-03-01 06:00:00+00'),
	(39, '777181c6-d951-4e08-869c-c56e25791ccb', 'matches.resultVoided', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-02-26T18:00:00+04:00"}', 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', '/matches/cb7b9912-b775-4b01-a478-ffd09b59de42', false, '2027-03-01 06:00:00+00'),
	(40, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'matches.resultVoided', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-02-26T18:00:00+04:00"}', 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', '/matches/cb7b9912-b775-4b01-a478-ffd09b59de42', false, '2027-03-01 06:00:00+00'),
	(42, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-27T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/75b32425-d8ff-4212-a7cc-92093ae1aa56', false, '2027-03-01 06:00:00+00'),
	(43, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-27T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/75b32425-d8ff-4212-a7cc-92093ae1aa56', false, '2027-03-01 06:00:00+00'),
	(44, '5abdadca-5346-4ba9-abfe-d59578860937', 'matches.resultDisputed', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-02-27T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/75b32425-d8ff-4212-a7cc-92093ae1aa56', false, '2027-03-01 06:00:00+00'),
	(45, '777181c6-d951-4e08-869c-c56e25791ccb', 'matches.resultDisputed', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-02-27T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/75b32425-d8ff-4212-a7cc-92093ae1aa56', false, '2027-03-01 06:00:00+00'),
	(46, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.resultDisputed', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-02-27T18:00:00+04:00"}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/matches/75b32425-d8ff-4212-a7cc-92093ae1aa56', false, '2027-03-01 06:00:00+00'),
	(47, 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', 'matches.disputeOpened', '{}', 'a46e9add-4841-44c7-95bd-5f19fd463433', '/admin?section=disputes', false, '2027-03-01 06:00:00+00'),
	(48, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-28T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/7bb15d87-d04e-4578-8ecf-2a903ff6af14', false, '2027-03-01 06:00:00+00'),
	(49, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'matches.scoreToConfirm', '{"score": "6–3 6–4", "clubName": "Blue Ridge Padel", "startsAt": "2027-02-28T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/7bb15d87-d04e-4578-8ecf-2a903ff6af14', false, '2027-03-01 06:00:00+00'),
	(50, '5abdadca-5346-4ba9-abfe-d59578860937', 'matches.seatTaken', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-05T18:00:00+04:00"}', '777181c6-d951-4e08-869c-c56e25791ccb', '/matches/5fb5443e-b84f-4b30-85c1-5459f36e0def', false, '2027-03-01 06:00:00+00'),
	(51, '777181c6-d951-4e08-869c-c56e25791ccb', 'matches.guestSeated', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-05T18:00:00+04:00"}', '5abdadca-5346-4ba9-abfe-d59578860937', '/matches/5fb5443e-b84f-4b30-85c1-5459f36e0def', false, '2027-03-01 06:00:00+00'),
	(52, '5abdadca-5346-4ba9-abfe-d59578860937', 'tournaments.roundStarted', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T12:00:00+04:00", "courtName": "Court 1", "roundNumber": 1}', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', '/tournaments/1c9c9ae2-46bc-4d44-b553-238f85576bf0', false, '2027-03-01 06:00:00+00'),
	(53, '777181c6-d951-4e08-869c-c56e25791ccb', 'tournaments.roundStarted', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T12:00:00+04:00", "courtName": "Court 1", "roundNumber": 1}', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', '/tournaments/1c9c9ae2-46bc-4d44-b553-238f85576bf0', false, '2027-03-01 06:00:00+00'),
	(54, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'tournaments.roundStarted', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T12:00:00+04:00", "courtName": "Court 2", "roundNumber": 1}', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', '/tournaments/1c9c9ae2-46bc-4d44-b553-238f85576bf0', false, '2027-03-01 06:00:00+00'),
	(55, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'tournaments.roundStarted', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T12:00:00+04:00", "courtName": "Court 2", "roundNumber": 1}', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', '/tournaments/1c9c9ae2-46bc-4d44-b553-238f85576bf0', false, '2027-03-01 06:00:00+00'),
	(56, '5abdadca-5346-4ba9-abfe-d59578860937', 'tournaments.roundStarted', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T14:00:00+04:00", "courtName": "Court 1", "roundNumber": 1}', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '/tournaments/474ce58f-cfd3-437e-91b6-7b985dac2f64', false, '2027-03-01 06:00:00+00'),
	(57, '777181c6-d951-4e08-869c-c56e25791ccb', 'tournaments.roundStarted', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T14:00:00+04:00", "courtName": "Court 2", "roundNumber": 1}', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '/tournaments/474ce58f-cfd3-437e-91b6-7b985dac2f64', false, '2027-03-01 06:00:00+00'),
	(58, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'tournaments.roundStarted', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T14:00:00+04:00", "courtName": "Court 2", "roundNumber": 1}', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '/tournaments/474ce58f-cfd3-437e-91b6-7b985dac2f64', false, '2027-03-01 06:00:00+00'),
	(59, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'tournaments.bye', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T14:00:00+04:00", "roundNumber": 1}', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '/tournaments/474ce58f-cfd3-437e-91b6-7b985dac2f64', false, '2027-03-01 06:00:00+00'),
	(60, '2009a055-9d9f-4d4e-a196-1ae792c2de7e', 'tournaments.promoted', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T14:00:00+04:00"}', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '/tournaments/474ce58f-cfd3-437e-91b6-7b985dac2f64', false, '2027-03-01 06:00:00+00'),
	(61, '2009a055-9d9f-4d4e-a196-1ae792c2de7e', 'tournaments.roundStarted', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T14:00:00+04:00", "courtName": "Court 1", "roundNumber": 2}', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '/tournaments/474ce58f-cfd3-437e-91b6-7b985dac2f64', false, '2027-03-01 06:00:00+00'),
	(62, '5abdadca-5346-4ba9-abfe-d59578860937', 'tournaments.roundStarted', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T14:00:00+04:00", "courtName": "Court 2", "roundNumber": 2}', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '/tournaments/474ce58f-cfd3-437e-91b6-7b985dac2f64', false, '2027-03-01 06:00:00+00'),
	(63, '777181c6-d951-4e08-869c-c56e25791ccb', 'tournaments.bye', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T14:00:00+04:00", "roundNumber": 2}', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '/tournaments/474ce58f-cfd3-437e-91b6-7b985dac2f64', false, '2027-03-01 06:00:00+00'),
	(64, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'tournaments.bye', '{"clubName": "Blue Ridge Padel", "startsAt": "2027-03-01T14:00:00+04:00", "roundNumber": 2}', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '/tournaments/474ce58f-cfd3-437e-91b6-7b985dac2f64', false, '2027-03-01 06:00:00+00');
INSERT INTO phone_codes (id, phone, code_hash, client_address, is_new_number, status, attempt_count, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '+995555123456', '\x920024b01be6b2c155e0e93e020ea920e762e690e59800f5f1fabf296d02db62', '127.0.0.1', true, 'sent', 0, '2027-03-01 06:00:00+00');
INSERT INTO price_tables (club_id, court_id, effective_date, weekly_rules) VALUES
	('98a1aca1-2b57-424f-907c-8aaa1f611d1b', '32bff9d5-56b6-44d7-a8d6-2ca421f4bc6a', '2024-01-01', '[[{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}]]'),
	('98a1aca1-2b57-424f-907c-8aaa1f611d1b', '23daf816-331b-4ce4-a521-3a280f3f7d87', '2024-01-01', '[[{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}], [{"end": 1020, "start": 480, "hourlyRateTetri": 5000}, {"end": 1560, "start": 1020, "hourlyRateTetri": 7000}]]');
INSERT INTO sessions (id, user_id, created_at, expires_at, source) VALUES
	('7972f750-1a18-4534-a03a-38df33e36f80', 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('f9bbbdce-fffc-45c8-9d2a-298252373c8b', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('b68e1996-02c2-4479-a472-d17beeaa4e42', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('9d9faa6c-a3d9-4f94-9af0-c37e45d3a7ab', '5abdadca-5346-4ba9-abfe-d59578860937', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('d3ccb386-c271-4c52-b6d6-63ebf612846a', '777181c6-d951-4e08-869c-c56e25791ccb', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('fa8ff126-cc4b-4b50-afb0-69e47bca6a73', 'a46e9add-4841-44c7-95bd-5f19fd463433', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('d2aff62d-cbd0-4b71-8c97-915084a1a788', 'c701219b-817c-4a6e-ab36-dd14836ff2a2', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('6e1f17a7-7da8-4b38-b741-7fcde696e281', '2009a055-9d9f-4d4e-a196-1ae792c2de7e', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('cbb205c2-07dc-4377-a7fa-dedd9c78f2f0', '0934e90d-3e0b-4c84-9173-b65acda449da', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('0ac7fbdf-3766-4243-9fc9-5637a70475e3', '5824bc07-78aa-4718-859a-194535d6d622', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('8da6910d-8429-43bb-8036-36dde40f0422', 'c061e501-a45a-4cef-a1ec-66f7d0015b08', '2027-03-01 06:00:00+00', '2027-08-28 06:00:00+00', 'phone'),
	('c78a03cb-374b-46a6-bd3f-00b9b2b5d04b', '5733aa03-00c9-46bb-8cf2-80fac4ec3aa0', '2027-03-01 06:00:00+00', '2027-03-08 06:00:00+00', 'telegram');
INSERT INTO push_tokens (token, session_id, platform) VALUES
	('ExponentPushToken[dato]', 'd2aff62d-cbd0-4b71-8c97-915084a1a788', 'ios');
INSERT INTO push_receipts (id, token, created_at) VALUES
	('1048630c-07c2-405a-a1e3-9655e31dd23c', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('5aae74b8-07bc-467e-b95c-596a3a9165ba', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('2da7e626-ab2e-45df-8309-dc7ceb5fd5ac', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('9c73256d-9427-442f-8bac-933cdd888716', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('f8119c65-e59f-4d81-b524-74b49d1118ad', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('5cd317b7-5cd0-4268-819a-c665b6b64612', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('0cfcf08b-4448-47f1-a221-47126ba8290f', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('c81e2f75-b3d6-4059-aa9a-ed5550d809b0', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('928f7728-a445-4ec7-a003-e14eda81d868', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('d8fcf1d9-353a-4f4f-b0e9-3290275ff099', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('33f0925b-a93c-499a-8956-43283b3006c3', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('390b2635-b4f8-48c8-957e-e737477de557', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('5c3028fa-aad6-41bf-adcf-48fec88436b5', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('1210f95f-8695-4da1-b74c-7d8b3ae75d36', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00'),
	('d77ce686-3932-435c-943d-9f648e8cca0f', 'ExponentPushToken[dato]', '2027-03-01 06:00:00+00');
INSERT INTO ranking_counts (city_id, sport, rating_milli, player_count) VALUES
	('8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', 3490, 2),
	('8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 'padel', 2510, 2);
INSERT INTO ratings (user_id, sport, rating_milli, reliability, rated_match_count, is_verified, updated_at) VALUES
	('e4d5ca29-1f27-46a9-b50e-165aaacec9ad', 'padel', 3000, 0, 0, false, '2027-03-01 06:00:00+00'),
	('b932d937-6d4f-489c-a2ee-92bf0113d9be', 'padel', 3000, 0, 0, false, '2027-03-01 06:00:00+00'),
	('ec074a3a-d0a3-4162-8523-3700374d4fcb', 'padel', 3000, 0, 0, false, '2027-03-01 06:00:00+00'),
	('0934e90d-3e0b-4c84-9173-b65acda449da', 'padel', 3000, 0, 0, false, '2027-03-01 06:00:00+00'),
	('5824bc07-78aa-4718-859a-194535d6d622', 'padel', 3000, 0, 0, false, '2027-03-01 06:00:00+00'),
	('8c0a7d48-0f28-4c74-ac72-3b14479d1429', 'padel', 3000, 0, 0, false, '2027-03-01 06:00:00+00'),
	('c061e501-a45a-4cef-a1ec-66f7d0015b08', 'padel', 3000, 0, 0, false, '2027-03-01 06:00:00+00'),
	('2009a055-9d9f-4d4e-a196-1ae792c2de7e', 'padel', 4200, 0, 0, true, '2027-03-01 06:00:00+00'),
	('5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 3487, 50, 5, false, '2027-03-01 06:00:00+00'),
	('777181c6-d951-4e08-869c-c56e25791ccb', 'padel', 3487, 50, 5, false, '2027-03-01 06:00:00+00'),
	('a46e9add-4841-44c7-95bd-5f19fd463433', 'padel', 2513, 50, 5, false, '2027-03-01 06:00:00+00'),
	('c701219b-817c-4a6e-ab36-dd14836ff2a2', 'padel', 2513, 50, 5, false, '2027-03-01 06:00:00+00');
INSERT INTO ranking_entries (user_id, sport, city_id, rating_milli, ranked_until) VALUES
	('5abdadca-5346-4ba9-abfe-d59578860937', 'padel', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 3490, '2027-08-20 14:00:00+00'),
	('777181c6-d951-4e08-869c-c56e25791ccb', 'padel', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 3490, '2027-08-20 14:00:00+00'),
	('a46e9add-4841-44c7-95bd-5f19fd463433', 'padel', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 2510, '2027-08-20 14:00:00+00'),
	('c701219b-817c-4a6e-ab36-dd14836ff2a2', 'padel', '8a053bba-d4c0-4cf2-a67f-ef6a0e59d782', 2510, '2027-08-20 14:00:00+00');
INSERT INTO rating_history (id, user_id, sport, reason, match_id, actor_id, before_milli, after_milli, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(2, 'b932d937-6d4f-489c-a2ee-92bf0113d9be', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(3, 'ec074a3a-d0a3-4162-8523-3700374d4fcb', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(4, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(5, '777181c6-d951-4e08-869c-c56e25791ccb', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(6, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(7, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(8, '2009a055-9d9f-4d4e-a196-1ae792c2de7e', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(9, '0934e90d-3e0b-4c84-9173-b65acda449da', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(10, '5824bc07-78aa-4718-859a-194535d6d622', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(11, '8c0a7d48-0f28-4c74-ac72-3b14479d1429', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(12, 'c061e501-a45a-4cef-a1ec-66f7d0015b08', 'padel', 'questionnaire', NULL, NULL, NULL, 3000, '2027-03-01 06:00:00+00'),
	(13, '777181c6-d951-4e08-869c-c56e25791ccb', 'padel', 'verification', NULL, 'c061e501-a45a-4cef-a1ec-66f7d0015b08', 3000, 5500, '2027-03-01 06:00:00+00'),
	(14, '777181c6-d951-4e08-869c-c56e25791ccb', 'padel', 'verification_undone', NULL, 'e4d5ca29-1f27-46a9-b50e-165aaacec9ad', 5500, 3000, '2027-03-01 06:00:00+00'),
	(15, '2009a055-9d9f-4d4e-a196-1ae792c2de7e', 'padel', 'verification', NULL, 'c061e501-a45a-4cef-a1ec-66f7d0015b08', 3000, 4200, '2027-03-01 06:00:00+00'),
	(16, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'match', '3ddd68c9-3442-4877-b0b1-1bca56aae4e0', NULL, 3000, 3180, '2027-03-01 06:00:00+00'),
	(17, '777181c6-d951-4e08-869c-c56e25791ccb', 'padel', 'match', '3ddd68c9-3442-4877-b0b1-1bca56aae4e0', NULL, 3000, 3180, '2027-03-01 06:00:00+00'),
	(18, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'padel', 'match', '3ddd68c9-3442-4877-b0b1-1bca56aae4e0', NULL, 3000, 2820, '2027-03-01 06:00:00+00'),
	(19, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'padel', 'match', '3ddd68c9-3442-4877-b0b1-1bca56aae4e0', NULL, 3000, 2820, '2027-03-01 06:00:00+00'),
	(20, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'match', 'cfefe93e-9e52-4b5f-a68a-7e6da7d83687', NULL, 3180, 3311, '2027-03-01 06:00:00+00'),
	(21, '777181c6-d951-4e08-869c-c56e25791ccb', 'padel', 'match', 'cfefe93e-9e52-4b5f-a68a-7e6da7d83687', NULL, 3180, 3311, '2027-03-01 06:00:00+00'),
	(22, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'padel', 'match', 'cfefe93e-9e52-4b5f-a68a-7e6da7d83687', NULL, 2820, 2689, '2027-03-01 06:00:00+00'),
	(23, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'padel', 'match', 'cfefe93e-9e52-4b5f-a68a-7e6da7d83687', NULL, 2820, 2689, '2027-03-01 06:00:00+00'),
	(24, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'match', '8b1374a0-730d-4c0f-a113-e6c12c232e91', NULL, 3311, 3411, '2027-03-01 06:00:00+00'),
	(25, '777181c6-d951-4e08-869c-c56e25791ccb', 'padel', 'match', '8b1374a0-730d-4c0f-a113-e6c12c232e91', NULL, 3311, 3411, '2027-03-01 06:00:00+00'),
	(26, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'padel', 'match', '8b1374a0-730d-4c0f-a113-e6c12c232e91', NULL, 2689, 2589, '2027-03-01 06:00:00+00'),
	(27, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'padel', 'match', '8b1374a0-730d-4c0f-a113-e6c12c232e91', NULL, 2689, 2589, '2027-03-01 06:00:00+00'),
	(28, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'match', 'd9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', NULL, 3411, 3451, '2027-03-01 06:00:00+00'),
	(29, '777181c6-d951-4e08-869c-c56e25791ccb', 'padel', 'match', 'd9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', NULL, 3411, 3451, '2027-03-01 06:00:00+00'),
	(30, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'padel', 'match', 'd9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', NULL, 2589, 2549, '2027-03-01 06:00:00+00'),
	(31, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'padel', 'match', 'd9a4c9eb-f45c-42aa-ae08-056c7f22b8eb', NULL, 2589, 2549, '2027-03-01 06:00:00+00'),
	(32, '5abdadca-5346-4ba9-abfe-d59578860937', 'padel', 'match', '2dbea57e-c4d5-4a3c-8670-d5b732362cd2', NULL, 3451, 3487, '2027-03-01 06:00:00+00'),
	(33, '777181c6-d951-4e08-869c-c56e25791ccb', 'padel', 'match', '2dbea57e-c4d5-4a3c-8670-d5b732362cd2', NULL, 3451, 3487, '2027-03-01 06:00:00+00'),
	(34, 'a46e9add-4841-44c7-95bd-5f19fd463433', 'padel', 'match', '2dbea57e-c4d5-4a3c-8670-d5b732362cd2', NULL, 2549, 2513, '2027-03-01 06:00:00+00'),
	(35, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', 'padel', 'match', '2dbea57e-c4d5-4a3c-8670-d5b732362cd2', NULL, 2549, 2513, '2027-03-01 06:00:00+00');
INSERT INTO reservations (court_id, kind, owner_id, starts_at, ends_at, hold_expires_at, debtor_id) VALUES
	('32bff9d5-56b6-44d7-a8d6-2ca421f4bc6a', 'tournament', '474ce58f-cfd3-437e-91b6-7b985dac2f64', '2027-03-01 10:00:00+00', '2027-03-01 12:00:00+00', NULL, 'ec074a3a-d0a3-4162-8523-3700374d4fcb'),
	('23daf816-331b-4ce4-a521-3a280f3f7d87', 'tournament', '474ce58f-cfd3-437e-91b6-7b985dac2f64', '2027-03-01 10:00:00+00', '2027-03-01 12:00:00+00', NULL, 'ec074a3a-d0a3-4162-8523-3700374d4fcb'),
	('32bff9d5-56b6-44d7-a8d6-2ca421f4bc6a', 'tournament', '036de10b-e556-4447-9229-ccbdeb81df64', '2027-03-06 14:00:00+00', '2027-03-06 16:00:00+00', NULL, 'ec074a3a-d0a3-4162-8523-3700374d4fcb'),
	('23daf816-331b-4ce4-a521-3a280f3f7d87', 'tournament', '036de10b-e556-4447-9229-ccbdeb81df64', '2027-03-06 14:00:00+00', '2027-03-06 16:00:00+00', NULL, 'ec074a3a-d0a3-4162-8523-3700374d4fcb');
INSERT INTO tournament_entries (id, tournament_id, join_order, user_id, guest_name, is_waitlisted, is_absent, has_paid, created_at) OVERRIDING SYSTEM VALUE VALUES
	('a1c80df8-cb60-424f-b605-01cd6c531b87', '1c9c9ae2-46bc-4d44-b553-238f85576bf0', 1, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, false, false, false, '2027-03-01 06:00:00+00'),
	('e4a6beec-901c-4424-9044-8973cfb6d6e7', '1c9c9ae2-46bc-4d44-b553-238f85576bf0', 2, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, false, false, false, '2027-03-01 06:00:00+00'),
	('64407caf-6edd-432f-87c7-a6f98b616e4f', '1c9c9ae2-46bc-4d44-b553-238f85576bf0', 3, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, false, false, false, '2027-03-01 06:00:00+00'),
	('4490ba9d-c690-4a9e-a9e0-b0bdd991029d', '1c9c9ae2-46bc-4d44-b553-238f85576bf0', 4, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', NULL, false, false, false, '2027-03-01 06:00:00+00'),
	('819f7d77-9fe1-4236-ac6a-cc99871081cb', '1c9c9ae2-46bc-4d44-b553-238f85576bf0', 5, NULL, 'Guest 1', false, false, false, '2027-03-01 06:00:00+00'),
	('12f2d513-68a0-41bc-9e81-839db56a0397', '1c9c9ae2-46bc-4d44-b553-238f85576bf0', 6, NULL, 'Guest 2', false, false, false, '2027-03-01 06:00:00+00'),
	('d501c1a7-9482-4fab-8a0b-c25a1eef4504', '1c9c9ae2-46bc-4d44-b553-238f85576bf0', 7, NULL, 'Guest 3', false, false, false, '2027-03-01 06:00:00+00'),
	('ea692717-133f-4b44-a26d-42944becb746', '1c9c9ae2-46bc-4d44-b553-238f85576bf0', 8, NULL, 'Guest 4', false, false, false, '2027-03-01 06:00:00+00'),
	('7058b314-e412-44d7-87c0-c80527c028d6', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 10, '777181c6-d951-4e08-869c-c56e25791ccb', NULL, false, false, false, '2027-03-01 06:00:00+00'),
	('1ce634ac-2487-42a4-818c-a9c72b370916', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 11, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, false, false, false, '2027-03-01 06:00:00+00'),
	('c039623e-5940-4ded-abca-811103d5c380', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 13, NULL, 'Guest 1', false, false, false, '2027-03-01 06:00:00+00'),
	('a56a5944-572c-43c2-be1f-e25147017dce', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 14, NULL, 'Guest 2', false, false, false, '2027-03-01 06:00:00+00'),
	('52147957-ac04-45c8-9c79-e82a79aee8ba', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 15, NULL, 'Guest 3', false, false, false, '2027-03-01 06:00:00+00'),
	('06d6765c-4c87-499b-a546-ff8c9de61f6f', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 16, NULL, 'Guest 4', false, false, false, '2027-03-01 06:00:00+00'),
	('e5e9a66f-f386-430e-a799-d37acd0b258e', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 17, NULL, 'Guest 5', false, false, false, '2027-03-01 06:00:00+00'),
	('ed351929-c717-496a-b22d-e9e8d4662b64', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 18, NULL, 'Guest 6', false, false, false, '2027-03-01 06:00:00+00'),
	('7aa8ab96-1587-4a23-8545-77a3c7590037', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 19, NULL, 'Guest 7', false, false, false, '2027-03-01 06:00:00+00'),
	('fe6a5a67-9b3f-4dd9-a44e-5fcedaa3466c', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 20, NULL, 'Guest 8', false, false, false, '2027-03-01 06:00:00+00'),
	('7d00fc5f-d6f3-4036-a7a4-0a8086ff47cc', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 9, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, false, false, true, '2027-03-01 06:00:00+00'),
	('1748f48e-cf7e-40a4-a97c-1bb468586b28', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 12, '2009a055-9d9f-4d4e-a196-1ae792c2de7e', NULL, false, false, false, '2027-03-01 06:00:00+00'),
	('0d13b17f-ae16-4fd1-9b39-d954b2432658', '036de10b-e556-4447-9229-ccbdeb81df64', 22, '5abdadca-5346-4ba9-abfe-d59578860937', NULL, false, false, false, '2027-03-01 06:00:00+00'),
	('5cda93ec-68cc-46f9-a616-fb3dbcd71cb4', '036de10b-e556-4447-9229-ccbdeb81df64', 23, NULL, 'Guest 1', false, false, false, '2027-03-01 06:00:00+00'),
	('3653ff12-3c8e-4066-8208-b82fadc25ba1', '036de10b-e556-4447-9229-ccbdeb81df64', 24, NULL, 'Guest 2', false, false, false, '2027-03-01 06:00:00+00'),
	('c145d106-bf94-4b66-b408-a60eb8b29586', '036de10b-e556-4447-9229-ccbdeb81df64', 25, NULL, 'Guest 3', false, false, false, '2027-03-01 06:00:00+00'),
	('2f98e35f-b9d0-4cb4-82b5-94a5996c5103', '036de10b-e556-4447-9229-ccbdeb81df64', 26, NULL, 'Guest 4', false, false, false, '2027-03-01 06:00:00+00'),
	('064d1137-7125-4457-a3e2-abcb20cb55cb', '036de10b-e556-4447-9229-ccbdeb81df64', 27, NULL, 'Guest 5', false, false, false, '2027-03-01 06:00:00+00'),
	('87237f3c-2ddd-4ff0-97b8-f95032d48293', '036de10b-e556-4447-9229-ccbdeb81df64', 28, NULL, 'Guest 6', false, false, false, '2027-03-01 06:00:00+00'),
	('80a272af-f5dd-4de1-a8e3-9c8bd0f83d0f', '036de10b-e556-4447-9229-ccbdeb81df64', 29, NULL, 'Guest 7', false, false, false, '2027-03-01 06:00:00+00'),
	('bdf03777-590c-4904-ba3e-d82503203956', '036de10b-e556-4447-9229-ccbdeb81df64', 30, 'a46e9add-4841-44c7-95bd-5f19fd463433', NULL, true, false, false, '2027-03-01 06:00:00+00');
INSERT INTO tournament_byes (tournament_id, entry_id, round_number) VALUES
	('474ce58f-cfd3-437e-91b6-7b985dac2f64', '1748f48e-cf7e-40a4-a97c-1bb468586b28', 1),
	('474ce58f-cfd3-437e-91b6-7b985dac2f64', '52147957-ac04-45c8-9c79-e82a79aee8ba', 1),
	('474ce58f-cfd3-437e-91b6-7b985dac2f64', 'ed351929-c717-496a-b22d-e9e8d4662b64', 1),
	('474ce58f-cfd3-437e-91b6-7b985dac2f64', '7aa8ab96-1587-4a23-8545-77a3c7590037', 1),
	('474ce58f-cfd3-437e-91b6-7b985dac2f64', '7058b314-e412-44d7-87c0-c80527c028d6', 2),
	('474ce58f-cfd3-437e-91b6-7b985dac2f64', '1ce634ac-2487-42a4-818c-a9c72b370916', 2),
	('474ce58f-cfd3-437e-91b6-7b985dac2f64', 'e5e9a66f-f386-430e-a799-d37acd0b258e', 2),
	('474ce58f-cfd3-437e-91b6-7b985dac2f64', 'fe6a5a67-9b3f-4dd9-a44e-5fcedaa3466c', 2);
INSERT INTO tournament_games (id, tournament_id, round_number, court_index, court_id, team_a, team_b, score_a, score_b, is_scored_by_organiser) VALUES
	('53237ae3-0387-4c49-a0ea-8e00940bb58a', '1c9c9ae2-46bc-4d44-b553-238f85576bf0', 1, 0, '32bff9d5-56b6-44d7-a8d6-2ca421f4bc6a', '{12f2d513-68a0-41bc-9e81-839db56a0397,d501c1a7-9482-4fab-8a0b-c25a1eef4504}', '{a1c80df8-cb60-424f-b605-01cd6c531b87,e4a6beec-901c-4424-9044-8973cfb6d6e7}', 15, 6, true),
	('e08e9a1c-7ee6-43f8-928b-65bed0ce6160', '1c9c9ae2-46bc-4d44-b553-238f85576bf0', 1, 1, '23daf816-331b-4ce4-a521-3a280f3f7d87', '{4490ba9d-c690-4a9e-a9e0-b0bdd991029d,819f7d77-9fe1-4236-ac6a-cc99871081cb}', '{64407caf-6edd-432f-87c7-a6f98b616e4f,ea692717-133f-4b44-a26d-42944becb746}', 15, 6, true),
	('58177376-2306-4802-bc35-e556783c83ef', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 1, 0, '32bff9d5-56b6-44d7-a8d6-2ca421f4bc6a', '{c039623e-5940-4ded-abca-811103d5c380,7d00fc5f-d6f3-4036-a7a4-0a8086ff47cc}', '{fe6a5a67-9b3f-4dd9-a44e-5fcedaa3466c,06d6765c-4c87-499b-a546-ff8c9de61f6f}', 15, 6, true),
	('1cfa5113-e7f8-4184-95bd-b1d68c09f547', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 1, 1, '23daf816-331b-4ce4-a521-3a280f3f7d87', '{1ce634ac-2487-42a4-818c-a9c72b370916,a56a5944-572c-43c2-be1f-e25147017dce}', '{7058b314-e412-44d7-87c0-c80527c028d6,e5e9a66f-f386-430e-a799-d37acd0b258e}', 15, 6, true),
	('82348827-b72e-4d3c-b4f3-83359eaf76dd', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 2, 1, '23daf816-331b-4ce4-a521-3a280f3f7d87', '{7d00fc5f-d6f3-4036-a7a4-0a8086ff47cc,7aa8ab96-1587-4a23-8545-77a3c7590037}', '{c039623e-5940-4ded-abca-811103d5c380,a56a5944-572c-43c2-be1f-e25147017dce}', NULL, NULL, false),
	('0588f5cd-8c53-40dc-83ed-4a0e7ce280e1', '474ce58f-cfd3-437e-91b6-7b985dac2f64', 2, 0, '32bff9d5-56b6-44d7-a8d6-2ca421f4bc6a', '{06d6765c-4c87-499b-a546-ff8c9de61f6f,52147957-ac04-45c8-9c79-e82a79aee8ba}', '{ed351929-c717-496a-b22d-e9e8d4662b64,1748f48e-cf7e-40a4-a97c-1bb468586b28}', 12, 9, true);
INSERT INTO tournament_score_edits (id, game_id, operation_id, author_id, score_a, score_b, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '53237ae3-0387-4c49-a0ea-8e00940bb58a', '686f33a2-4010-4597-97d6-b113dbdc5229', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', 15, 6, '2027-03-01 06:00:00+00'),
	(2, 'e08e9a1c-7ee6-43f8-928b-65bed0ce6160', '38abbaaf-6df5-4ffc-873f-3933bc537c5a', 'b932d937-6d4f-489c-a2ee-92bf0113d9be', 15, 6, '2027-03-01 06:00:00+00'),
	(3, '58177376-2306-4802-bc35-e556783c83ef', 'd62730fa-45db-4c83-a5b7-54b84f759dfa', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', 15, 6, '2027-03-01 06:00:00+00'),
	(4, '1cfa5113-e7f8-4184-95bd-b1d68c09f547', '4e6dc3b4-666a-421b-a028-93da2c1ac391', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', 15, 6, '2027-03-01 06:00:00+00'),
	(5, '0588f5cd-8c53-40dc-83ed-4a0e7ce280e1', 'ea8f9035-fdde-4242-9976-da3c8001acce', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', 11, 10, '2027-03-01 06:00:00+00'),
	(6, '0588f5cd-8c53-40dc-83ed-4a0e7ce280e1', 'b02b44d0-c29c-432e-b21b-000598caccbd', 'ec074a3a-d0a3-4162-8523-3700374d4fcb', 12, 9, '2027-03-01 06:00:00+00');
INSERT INTO tournament_substitutions (id, tournament_id, entry_id, last_round_number, user_id, guest_name) OVERRIDING SYSTEM VALUE VALUES
	(1, '474ce58f-cfd3-437e-91b6-7b985dac2f64', '1748f48e-cf7e-40a4-a97c-1bb468586b28', 1, 'c701219b-817c-4a6e-ab36-dd14836ff2a2', NULL);
INSERT INTO user_blocks (blocker_id, blocked_id, created_at) VALUES
	('5abdadca-5346-4ba9-abfe-d59578860937', '5824bc07-78aa-4718-859a-194535d6d622', '2027-03-01 06:00:00+00');
INSERT INTO user_reports (id, reporter_id, reported_id, reason, comment, created_at, closed_at) VALUES
	('6c63525f-1740-4a71-889d-28a71d1cc33e', '5abdadca-5346-4ba9-abfe-d59578860937', '5824bc07-78aa-4718-859a-194535d6d622', 'abuse', 'Rude messages', '2027-03-01 06:00:00+00', NULL);
INSERT INTO verifications (id, sequence_number, coach_id, player_id, sport, before_milli, after_milli, was_verified, is_undone, created_at) OVERRIDING SYSTEM VALUE VALUES
	('023c32dd-e210-4cb9-a0ec-39d23d35ead1', 1, 'c061e501-a45a-4cef-a1ec-66f7d0015b08', '777181c6-d951-4e08-869c-c56e25791ccb', 'padel', 3000, 5500, false, true, '2027-03-01 06:00:00+00'),
	('f2078202-632f-4bfe-8d6a-4b87912eaed5', 2, 'c061e501-a45a-4cef-a1ec-66f7d0015b08', '2009a055-9d9f-4d4e-a196-1ae792c2de7e', 'padel', 3000, 4200, false, false, '2027-03-01 06:00:00+00');
SELECT pg_catalog.setval('public.admin_actions_id_seq', 3, true);
SELECT pg_catalog.setval('public.booking_changes_id_seq', 1, false);
SELECT pg_catalog.setval('public.event_payments_id_seq', 1, false);
SELECT pg_catalog.setval('public.notifications_id_seq', 64, true);
SELECT pg_catalog.setval('public.phone_codes_id_seq', 1, true);
SELECT pg_catalog.setval('public.rating_history_id_seq', 35, true);
SELECT pg_catalog.setval('public.tournament_entries_join_order_seq', 30, true);
SELECT pg_catalog.setval('public.tournament_score_edits_id_seq', 6, true);
SELECT pg_catalog.setval('public.tournament_substitutions_id_seq', 1, true);
SELECT pg_catalog.setval('public.verifications_sequence_number_seq', 2, true);
INSERT INTO pgboss.job (id, name, data, retry_limit) VALUES
	('06f70555-26ae-4024-9ec4-2cce9758838d', 'deletePhoto', '{"photoId": "e9532a90-135c-4aed-aeb7-f2620e7a5cc7"}', 3),
	('ba72aa71-41fd-4d85-80e5-00cb6795d144', 'mailDeletionNotice', '{"userId": "8c0a7d48-0f28-4c74-ac72-3b14479d1429"}', 24);
