-- Looking for flatmates takes a stated gender, so withdrawing it ends the opt-in.
CREATE FUNCTION copy_own_gender() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE search_profile
  SET own_gender = NEW.gender, wants_flatmate = wants_flatmate AND NEW.gender IS NOT NULL
  WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER copy_own_gender AFTER UPDATE OF gender ON "user"
FOR EACH ROW WHEN (OLD.gender IS DISTINCT FROM NEW.gender) EXECUTE FUNCTION copy_own_gender();
--> statement-breakpoint
-- Ranking reads listings from this index alone. Drizzle's schema cannot declare INCLUDE.
CREATE INDEX listing_by_terms ON listing
  (status, type, size, locality, rent, available_from, public_lat, public_lng, score_changed_at)
INCLUDE (id, owner_id, furnishing, food, gender, flat_id, flat_since, owner_role, amenities);
--> statement-breakpoint
-- New matches are counted from this index alone, latest change first.
CREATE INDEX listing_by_change ON listing (score_changed_at, rent)
INCLUDE (id, available_from, locality, type, size, owner_id, furnishing, food, gender, flat_id, flat_since)
WHERE status = 'active';
