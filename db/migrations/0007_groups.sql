-- However a member goes, their open invites go too, the longest-standing member takes over from a
-- creator, and an empty group ends. The lock makes members who leave at once see each other go.
CREATE FUNCTION mend_group_after_leaving() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  successor uuid;
BEGIN
  PERFORM FROM flatmate_group WHERE id = OLD.group_id FOR NO KEY UPDATE;
  DELETE FROM group_candidate WHERE group_id = OLD.group_id AND invited_by = OLD.user_id;
  SELECT user_id INTO successor FROM group_member
  WHERE group_id = OLD.group_id ORDER BY joined_at, user_id LIMIT 1;
  IF successor IS NULL THEN
    DELETE FROM flatmate_group WHERE id = OLD.group_id;
  ELSE
    UPDATE flatmate_group SET created_by = successor
    WHERE id = OLD.group_id AND created_by = OLD.user_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER mend_group_after_leaving AFTER DELETE ON group_member
FOR EACH ROW EXECUTE FUNCTION mend_group_after_leaving();
--> statement-breakpoint
-- Every transaction locks a group before its conversations. Triggers fire in name order, so this
-- one runs before `leave_all_chats`.
CREATE FUNCTION acquire_group_locks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM flatmate_group WHERE id IN (SELECT group_id FROM group_member WHERE user_id = OLD.id)
  ORDER BY id FOR NO KEY UPDATE;
  RETURN OLD;
END $$;
--> statement-breakpoint
CREATE TRIGGER acquire_group_locks BEFORE DELETE ON "user"
FOR EACH ROW EXECUTE FUNCTION acquire_group_locks();
--> statement-breakpoint
-- A block ends each one's invites and requests to the other's groups, which frees their places.
CREATE FUNCTION drop_blocked_candidates() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM group_candidate AS candidate USING group_member AS member
  WHERE member.group_id = candidate.group_id
    AND (candidate.user_id, member.user_id)
      IN ((NEW.blocker_id, NEW.blocked_id), (NEW.blocked_id, NEW.blocker_id));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER drop_blocked_candidates AFTER INSERT ON block
FOR EACH ROW EXECUTE FUNCTION drop_blocked_candidates();
--> statement-breakpoint
-- Flatmates are ranked from this index alone. Drizzle's schema cannot declare INCLUDE.
CREATE INDEX flatmate_by_terms ON search_profile
  (food, score_changed_at, user_id, coalesce(move_in, '-infinity'), budget_min, budget_max)
INCLUDE (move_in, gender, own_gender, sizes, localities)
WHERE active AND wants_flatmate;
