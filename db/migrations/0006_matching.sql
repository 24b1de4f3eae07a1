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
-- Ranking reads listings from these two indexes alone. Drizzle's schema cannot declare INCLUDE.
CREATE INDEX listing_by_terms ON listing (locality, type, size, rent, available_from)
INCLUDE (id, owner_id, score_changed_at, furnishing, food, gender, flat_id) WHERE status = 'active';
--> statement-breakpoint
CREATE INDEX listing_by_change ON listing (score_changed_at, id, rent, available_from)
INCLUDE (locality, type, size, owner_id, furnishing, food, gender, flat_id) WHERE status = 'active';
