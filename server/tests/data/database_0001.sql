-- Rows as migration 0001 stores them: one closed job, with its chat, review and a dismissed report.
INSERT INTO users VALUES
  ('7fda3041-deb8-4ba2-8196-5a56a9d3fbea', 'layla', 'layla@example.com', 'Layla Khalil', 'customer', '+970599123456', 'nablus', 'nablus-rafidia', 'ar', '{}', true, NULL, '2027-01-10 12:00:00.003+00', NULL, NULL, NULL, '2027-01-10 12:00:00.001+00'),
  ('8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', 'c7ad92080e7842afab40992047c00e07', 'c7ad92080e7842afab40992047c00e07@example.com', 'Samer Odeh', 'provider', '+970599100000', 'nablus', 'nablus-rafidia', 'ar', '{}', true, NULL, '2027-01-10 12:00:00.006+00', NULL, NULL, NULL, '2027-01-10 12:00:00.004+00'),
  ('9e06dffd-2c51-4275-ba11-2885d9184fd2', '76eb3af7befe43acba604e0c31bf672a', '76eb3af7befe43acba604e0c31bf672a@example.com', 'Nour Haddad', 'reviewer', '+970599100001', 'nablus', 'nablus-rafidia', 'ar', '{}', true, NULL, '2027-01-10 12:00:00.044+00', NULL, NULL, NULL, '2027-01-10 12:00:00.042+00');
INSERT INTO audit_entries VALUES
  ('c164dfa2-5b04-4a18-87e4-e18e16730ced', '9e06dffd-2c51-4275-ba11-2885d9184fd2', 'dismiss_report', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', NULL, '2027-01-10 12:00:00.046+00');
INSERT INTO requests VALUES
  ('ed8ff489-aa46-4892-bcc6-5c2a84beb494', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', 'plumbing', 'Water is leaking under the kitchen sink', '{}', 'Rafidia, near the hospital, third floor', NULL, NULL, 'nablus', 'nablus-rafidia', NULL, 'open', NULL, 'closed', 1, false, NULL, NULL, '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '3a4e7a77-21a4-48a6-9439-0b5233df0762', 150.00, NULL, '2027-01-10 12:45:00.019+00', '2027-01-10 12:45:00.019+00', NULL, '2027-01-10 12:00:00.027+00', '2027-01-10 12:00:00.033+00', NULL, '2027-01-10 12:00:00.035+00', NULL, NULL, false, '2027-01-13 12:00:00.013+00', NULL, NULL, '2027-01-10 12:00:00.037+00', '2027-01-10 12:00:00.013+00', '2027-01-10 12:00:00.037+00');
INSERT INTO events VALUES
  ('1d504371-aa8e-47f8-ba0e-457fe670f4ec', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'status', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'open', NULL, '2027-01-10 12:00:00.013+00'),
  ('67988e73-cfe3-41fc-97da-aecf0a4e21bd', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'offer', '3a4e7a77-21a4-48a6-9439-0b5233df0762', 'pending', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.015+00'),
  ('4f2eb88a-ec6f-4f82-a6b0-61cb7bc2142c', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'offer', '3a4e7a77-21a4-48a6-9439-0b5233df0762', 'accepted', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.019+00'),
  ('3fe34351-ea55-41ff-94a4-e561bb9ac5da', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'status', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'accepted', NULL, '2027-01-10 12:00:00.019001+00'),
  ('dabdfae5-41d7-4407-8bff-8540f0942e5b', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'message', 'fb3abe11-79fd-43b6-bcb1-2e27d1916fd1', NULL, '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.021+00'),
  ('5bd0ad23-2c65-41c7-be2f-707452c2837f', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'status', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'on_the_way', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.025+00'),
  ('f1d150dd-921d-4f0a-92da-15de16468b8e', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'status', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'inspecting', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.027+00'),
  ('2b0b82b1-8b78-49c2-8732-431169ea070c', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'status', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'price_set', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.029+00'),
  ('3ffa32b2-13cc-4ba8-b02a-36152cdc950f', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'price_change', '6e578d33-b7e7-45a9-95ca-2ceb1d9c5178', 'approved', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.029001+00'),
  ('b098a5e7-de5a-411a-bcdd-11da32cc4e8d', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'status', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'in_progress', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.031+00'),
  ('9ef55159-afa3-41b7-b907-ce19b8d07640', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'status', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'done', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.033+00'),
  ('cc59c26b-74a6-4003-a57d-efc9cff7a529', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'status', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'closed', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.035+00'),
  ('33848d38-8a45-4b75-90b4-cf77e57f7079', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 'review', 'a9115ff6-5ac2-406b-9d0b-33e1ef542869', NULL, '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.037+00');
INSERT INTO favourites VALUES
  ('7fda3041-deb8-4ba2-8196-5a56a9d3fbea', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.039+00');
INSERT INTO media VALUES
  ('8ec90f4e-3ad7-4f0b-8225-86e30e1964c2', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', 'portfolio', '2027-01-10 12:00:00.009+00', NULL);
INSERT INTO messages VALUES
  ('fb3abe11-79fd-43b6-bcb1-2e27d1916fd1', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', 'أنا في الطريق', NULL, false, '2027-01-10 12:00:00.021+00');
INSERT INTO notifications VALUES
  ('6f945bd4-3e51-4b80-b0c2-4fd754089ade', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', 'request_matched', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', '2027-01-10 12:00:00.013+00', NULL, '2027-01-10 12:10:00.013+00', NULL),
  ('680f1064-2a05-4347-95db-14aea5851729', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', 'offer_received', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.015+00', NULL, '2027-01-10 12:10:00.015+00', NULL),
  ('5d3758dd-9622-427a-b728-b5d96d799904', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', 'offer_accepted', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', '2027-01-10 12:00:00.019+00', NULL, '2027-01-10 12:02:00.019+00', NULL),
  ('29ec97aa-69de-479a-b2a4-91b5c401af86', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', 'message_received', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.021+00', NULL, '2027-01-10 12:10:00.021+00', NULL),
  ('ea20677d-bda7-43ad-94a3-07072faefb29', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', 'provider_on_the_way', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.025+00', NULL, '2027-01-10 12:10:00.025+00', NULL),
  ('165b45c3-47c2-4faf-977c-6bd10f8f8b80', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', 'inspection_started', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.027+00', NULL, '2027-01-10 12:10:00.027+00', NULL),
  ('a3898e6f-5e4f-4e74-a5e0-0303e3b3b100', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', 'price_set', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.029+00', NULL, '2027-01-10 12:10:00.029+00', NULL),
  ('fc848605-27e5-43f4-aed5-5d217a902d4c', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', 'work_started', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.031+00', NULL, '2027-01-10 12:10:00.031+00', NULL),
  ('687784cd-4831-490d-b44d-4c40bd490635', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', 'work_done', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '2027-01-10 12:00:00.033+00', NULL, '2027-01-10 12:10:00.033+00', NULL),
  ('709c87b4-09bb-405c-b975-337f1bcfd9ad', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', 'job_closed', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', '2027-01-10 12:00:00.035+00', NULL, '2027-01-10 12:10:00.035+00', NULL),
  ('b4a8f792-c743-4390-a60b-ca599e229797', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', 'review_received', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', '2027-01-10 12:00:00.037+00', NULL, '2027-01-10 12:10:00.037+00', NULL);
INSERT INTO offers VALUES
  ('3a4e7a77-21a4-48a6-9439-0b5233df0762', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', 50.00, 100.00, 200.00, 45, NULL, 'accepted', false, '2027-01-10 12:00:00.015+00');
INSERT INTO price_changes VALUES
  ('6e578d33-b7e7-45a9-95ca-2ceb1d9c5178', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', 150.00, 'New pipe', 'approved', '2027-01-10 12:00:00.029001+00', '2027-01-10 12:00:00.029+00');
INSERT INTO providers VALUES
  ('8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', 'craftsperson', 'samer odeh', '{plumbing}', 'nablus', '{nablus-rafidia}', 'Pipes, taps and water heaters', '{/media/8ec90f4e-3ad7-4f0b-8225-86e30e1964c2}', NULL, 'approved', NULL, true, 4, 1, DEFAULT, 1, 1, 1, '2027-01-10 12:00:00.007+00', '2027-01-10 12:00:00.007+00');
INSERT INTO reports VALUES
  ('8f1e33be-870d-413b-b0bf-8cbb79f09871', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', 'message', 'fb3abe11-79fd-43b6-bcb1-2e27d1916fd1', 'abuse', NULL, 'dismissed', '2027-01-10 12:00:00.041+00', '2027-01-10 12:00:00.046+00');
INSERT INTO reviews VALUES
  ('a9115ff6-5ac2-406b-9d0b-33e1ef542869', 'ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', 4, 'Tidy work', NULL, false, '2027-01-10 12:00:00.037+00');
INSERT INTO sessions VALUES
  ('9f070c9b-d952-4193-af50-20f6559aec9e', '7fda3041-deb8-4ba2-8196-5a56a9d3fbea', NULL, '2027-04-10 12:00:00.001+00'),
  ('868c97f6-5529-4b79-b162-98e2cdb50ebb', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', NULL, '2027-04-10 12:00:00.004+00'),
  ('d7a8b9cf-054c-4f6e-adfb-918e600ee299', '9e06dffd-2c51-4275-ba11-2885d9184fd2', NULL, '2027-04-10 12:00:00.042+00');
INSERT INTO threads VALUES
  ('ed8ff489-aa46-4892-bcc6-5c2a84beb494', '8e9b0ca5-626e-4a7c-98f8-291f4a180a3e', NULL, NULL);
