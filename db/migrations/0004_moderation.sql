CREATE VIEW open_reports AS
SELECT id, created_at, target_type, target_id, reason, note, reported_user_id,
  snapshot #>> '{user,name}' AS reported_name,
  (SELECT count(DISTINCT coalesce(other.reporter_id, other.id))::int FROM report AS other
    WHERE other.reported_user_id = report.reported_user_id AND other.closed_at IS NULL) AS reporters,
  reporter_id, snapshot, follow_up
FROM report
WHERE closed_at IS NULL
ORDER BY reporters DESC, created_at;
--> statement-breakpoint
CREATE VIEW area_demand AS
SELECT mode() WITHIN GROUP (ORDER BY name) AS area,
  count(DISTINCT user_id)::int AS people,
  round((percentile_cont(0.5) WITHIN GROUP (ORDER BY lat))::numeric, 3) AS lat,
  round((percentile_cont(0.5) WITHIN GROUP (ORDER BY lng))::numeric, 3) AS lng,
  max(created_at) AS last_asked_at,
  array_remove(array_agg(note ORDER BY created_at DESC), '') AS notes
FROM area_request
GROUP BY lower(regexp_replace(name, '[\s.,-]', '', 'g'))
ORDER BY people DESC, last_asked_at DESC;
--> statement-breakpoint
CREATE FUNCTION close_report(report_id uuid, outcome text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE report SET closed_at = now(), outcome = close_report.outcome
  WHERE id = report_id AND closed_at IS NULL;
  IF NOT FOUND THEN
    RAISE no_data_found USING MESSAGE = format('There is no open report %s', report_id);
  END IF;
END $$;
--> statement-breakpoint
CREATE FUNCTION remove_listing(listing_id uuid, reason text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  owner uuid;
BEGIN
  DELETE FROM listing WHERE id = listing_id RETURNING owner_id INTO owner;
  IF NOT FOUND THEN
    RAISE no_data_found USING MESSAGE = format('There is no listing %s', listing_id);
  END IF;
  PERFORM close_report(id, 'Listing removed: ' || remove_listing.reason)
  FROM report WHERE target_id = listing_id AND closed_at IS NULL;
  PERFORM graphile_worker.add_job('push', json_build_object(
    'userId', owner,
    'title', 'A listing was removed',
    'body', 'A moderator removed one of your listings for breaking the house rules.',
    'data', json_build_object('kind', 'expiry')), max_attempts := 12);
END $$;
--> statement-breakpoint
-- A report remembers the number of someone who has since deleted their account.
CREATE FUNCTION phone_hash_of(person uuid) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT phone_hash FROM "user" WHERE id = person
  UNION ALL
  SELECT reported_phone_hash FROM report
  WHERE reported_user_id = person AND NOT EXISTS (SELECT FROM "user" WHERE id = person)
  LIMIT 1
$$;
--> statement-breakpoint
CREATE FUNCTION suspend_user(person uuid, reason text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  number_hash text := phone_hash_of(person);
  account uuid;
BEGIN
  -- A sign-in under way holds this row, so its session is among those deleted below.
  SELECT id INTO account FROM "user" WHERE id = person OR phone_hash = number_hash FOR UPDATE;
  IF account IS NULL AND number_hash IS NULL THEN
    RAISE no_data_found USING MESSAGE = format('There is no user %s', person);
  END IF;
  INSERT INTO suspension (user_id, phone_hash, reason, created_at)
  VALUES (coalesce(account, person), number_hash, reason, now())
  ON CONFLICT DO NOTHING;
  DELETE FROM session WHERE user_id = account;
  UPDATE listing SET status = 'paused' WHERE owner_id = account AND status = 'active';
  UPDATE search_profile SET active = false WHERE user_id = account AND active;
END $$;
--> statement-breakpoint
CREATE FUNCTION restore_user(person uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM suspension WHERE user_id = person OR phone_hash = phone_hash_of(person);
  IF NOT FOUND THEN
    RAISE no_data_found USING MESSAGE = format('User %s is not suspended', person);
  END IF;
END $$;
--> statement-breakpoint
-- Waits for a suspension that has yet to commit.
CREATE FUNCTION is_suspended(person uuid) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM "user" WHERE id = person FOR KEY SHARE;
  RETURN EXISTS (SELECT FROM suspension WHERE user_id = person);
END $$;
--> statement-breakpoint
-- A request that passed its session check just before a suspension must not undo it.
CREATE FUNCTION uphold_suspension() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'search_profile' THEN
    NEW.active := NOT is_suspended(NEW.user_id);
  ELSIF is_suspended(NEW.owner_id) THEN
    NEW.status := OLD.status;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER uphold_suspension BEFORE UPDATE OF status ON listing FOR EACH ROW
WHEN (NEW.status = 'active' AND OLD.status <> 'active') EXECUTE FUNCTION uphold_suspension();
--> statement-breakpoint
CREATE TRIGGER uphold_suspension BEFORE UPDATE OF active ON search_profile FOR EACH ROW
WHEN (NEW.active AND NOT OLD.active) EXECUTE FUNCTION uphold_suspension();
