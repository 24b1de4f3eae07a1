-- The lock on the owner makes parallel publishes count one after the other.
CREATE FUNCTION hold_listing_cap() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'active' AND OLD.owner_cap <= NEW.owner_cap THEN
    RETURN NULL;
  END IF;
  PERFORM FROM "user" WHERE id = NEW.owner_id FOR NO KEY UPDATE;
  IF (SELECT count(*) FILTER (WHERE status = 'active') FROM listing WHERE owner_id = NEW.owner_id)
    > NEW.owner_cap THEN
    RAISE check_violation USING CONSTRAINT = 'listing_cap',
      MESSAGE = format('the role %s allows %s active listings', NEW.owner_role, NEW.owner_cap);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER listing_cap AFTER INSERT OR UPDATE OF status, owner_role ON listing
FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION hold_listing_cap();
