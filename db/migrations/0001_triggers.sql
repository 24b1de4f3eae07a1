-- Numbers each change to an active listing. The trigger runs at commit and holds its lock until the
-- commit is visible, so whoever can see version n can see every version before it.
CREATE FUNCTION record_map_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'active' OR NEW.status = 'active' THEN
    PERFORM pg_advisory_xact_lock(hashtext('kholi:map_change'));
    INSERT INTO map_change (version, listing_id)
    SELECT coalesce(max(version), 0) + 1, coalesce(NEW.id, OLD.id) FROM map_change;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER record_map_change AFTER INSERT OR UPDATE OR DELETE ON listing
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_map_change();
--> statement-breakpoint
CREATE FUNCTION queue_socket_closing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'close-sockets', json_build_object('sessionHash', OLD.token_hash), priority := -10);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER queue_socket_closing AFTER DELETE ON session
FOR EACH ROW EXECUTE FUNCTION queue_socket_closing();
--> statement-breakpoint
CREATE FUNCTION queue_device_sync() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  token device_token := coalesce(NEW, OLD);
BEGIN
  PERFORM graphile_worker.add_job('sync-device',
    json_build_object('userId', token.user_id, 'value', token.value, 'platform', token.platform));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER queue_device_sync AFTER INSERT OR DELETE ON device_token
FOR EACH ROW EXECUTE FUNCTION queue_device_sync();
