CREATE FUNCTION queue_photo_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('remove-photo-files', json_build_object('ids', json_agg(id)))
  FROM deleted HAVING count(*) > 0;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER queue_photo_removal AFTER DELETE ON photo
REFERENCING OLD TABLE AS deleted FOR EACH STATEMENT EXECUTE FUNCTION queue_photo_removal();
