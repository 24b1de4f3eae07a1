CREATE TABLE "area_request" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "area_request_once" UNIQUE("user_id","name")
);
--> statement-breakpoint
CREATE TABLE "birth_date_try" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"tries" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_token" (
	"value" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_hash" text NOT NULL,
	CONSTRAINT "device_token_by_session" UNIQUE("session_hash")
);
--> statement-breakpoint
CREATE TABLE "session" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"awaits_birth_date" boolean DEFAULT false NOT NULL,
	"renewed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_code" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone_hash" text NOT NULL,
	"address_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint DEFAULT 0 NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"replaced" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversation" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"listing_id" uuid,
	"group_id" uuid,
	"started_by" uuid,
	"revealed" boolean DEFAULT false NOT NULL,
	"listing_end" text,
	"kept_summary" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "conversation_once" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "message" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid,
	"client_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"seq" integer NOT NULL,
	"hidden_from" uuid[] DEFAULT '{}' NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "message_conversation_id_seq_pk" PRIMARY KEY("conversation_id","seq"),
	CONSTRAINT "message_once" UNIQUE("sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "participant" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"active_at" timestamp with time zone,
	"pushed_at" timestamp with time zone,
	"joined_seq" integer DEFAULT 0 NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"unread" integer DEFAULT 0 NOT NULL,
	"is_owner" boolean DEFAULT false NOT NULL,
	"declined" boolean DEFAULT false NOT NULL,
	"introduced" boolean DEFAULT false NOT NULL,
	"replied" boolean DEFAULT false NOT NULL,
	"saw_reveal" boolean DEFAULT false NOT NULL,
	"number_shown_to" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "participant_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "flatmate_dismissal" (
	"user_id" uuid NOT NULL,
	"dismissed_id" uuid NOT NULL,
	CONSTRAINT "flatmate_dismissal_user_id_dismissed_id_pk" PRIMARY KEY("user_id","dismissed_id")
);
--> statement-breakpoint
CREATE TABLE "flatmate_group" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"budget_max" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"creation_key" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "group_creation_key" UNIQUE("creation_key")
);
--> statement-breakpoint
CREATE TABLE "group_candidate" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"invited_by" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "group_candidate_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "group_link" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"shared_by" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_member" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	CONSTRAINT "group_member_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "expiry_warning" (
	"listing_id" uuid PRIMARY KEY NOT NULL,
	"confirmed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"public_lat" double precision NOT NULL,
	"public_lng" double precision NOT NULL,
	"true_lat" double precision NOT NULL,
	"true_lng" double precision NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_confirmed_at" timestamp with time zone NOT NULL,
	"score_changed_at" timestamp with time zone NOT NULL,
	"rent" integer NOT NULL,
	"deposit" integer NOT NULL,
	"available_from" date NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"type" text NOT NULL,
	"size" text NOT NULL,
	"furnishing" text NOT NULL,
	"food" text NOT NULL,
	"gender" text NOT NULL,
	"locality" text NOT NULL,
	"owner_role" text NOT NULL,
	"owner_cap" smallint GENERATED ALWAYS AS (case owner_role when 'seeker' then 5 when 'owner' then 5 when 'broker' then 30 end) STORED NOT NULL,
	"flat_id" uuid,
	"flat_since" timestamp with time zone,
	"maintenance" integer,
	"brokerage" integer,
	"beds_per_room" smallint,
	"notice_days" smallint,
	"meals" text,
	"gate_time" text,
	"amenities" text[] DEFAULT '{}' NOT NULL,
	"dedup_hash" text NOT NULL,
	"creation_key" text,
	"description" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "public_pin" (
	"owner_id" uuid NOT NULL,
	"serial" bigserial NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "public_pin_owner_id_serial_pk" PRIMARY KEY("owner_id","serial")
);
--> statement-breakpoint
CREATE TABLE "map_change" (
	"version" bigint PRIMARY KEY NOT NULL,
	"listing_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "match" (
	"listing_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"score" smallint NOT NULL,
	"dismissed_by" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "match_listing_id_seeker_id_pk" PRIMARY KEY("listing_id","seeker_id")
);
--> statement-breakpoint
CREATE TABLE "former_listing" (
	"id" uuid NOT NULL,
	"held_from" timestamp with time zone NOT NULL,
	"held_until" timestamp with time zone NOT NULL,
	"rent" integer NOT NULL,
	"available_from" date NOT NULL,
	"locality" text NOT NULL,
	"type" text NOT NULL,
	"size" text NOT NULL,
	"furnishing" text NOT NULL,
	"food" text NOT NULL,
	"gender" text NOT NULL,
	CONSTRAINT "former_listing_id_held_from_pk" PRIMARY KEY("id","held_from")
);
--> statement-breakpoint
CREATE TABLE "news_mark" (
	"user_id" uuid NOT NULL,
	"side" text NOT NULL,
	"announced_up_to" timestamp with time zone,
	"seen_up_to" timestamp with time zone,
	CONSTRAINT "news_mark_user_id_side_pk" PRIMARY KEY("user_id","side")
);
--> statement-breakpoint
CREATE TABLE "quiet_hour" (
	"user_id" uuid NOT NULL,
	"side" text NOT NULL,
	"pushed_id" uuid NOT NULL,
	"announced_up_to" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "quiet_hour_user_id_side_pk" PRIMARY KEY("user_id","side")
);
--> statement-breakpoint
CREATE TABLE "photo" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"shown_at" timestamp with time zone,
	"fingerprint" bit(1024),
	"upload_hash" text
);
--> statement-breakpoint
CREATE TABLE "saved" (
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"keepsake" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "saved_user_id_listing_id_pk" PRIMARY KEY("user_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "former_search" (
	"id" uuid NOT NULL,
	"held_from" timestamp with time zone NOT NULL,
	"held_until" timestamp with time zone NOT NULL,
	"budget_max" integer NOT NULL,
	"move_in" date,
	"food" text DEFAULT 'any' NOT NULL,
	"gender" text DEFAULT 'any' NOT NULL,
	"own_gender" text,
	"types" text[] DEFAULT '{}' NOT NULL,
	"sizes" text[] DEFAULT '{}' NOT NULL,
	"furnishing" text[] DEFAULT '{}' NOT NULL,
	"localities" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "former_search_id_held_from_pk" PRIMARY KEY("id","held_from")
);
--> statement-breakpoint
CREATE TABLE "search_profile" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"score_changed_at" timestamp with time zone NOT NULL,
	"budget_min" integer DEFAULT 0 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"wants_flatmate" boolean DEFAULT false NOT NULL,
	"budget_max" integer NOT NULL,
	"move_in" date,
	"food" text DEFAULT 'any' NOT NULL,
	"gender" text DEFAULT 'any' NOT NULL,
	"own_gender" text,
	"types" text[] DEFAULT '{}' NOT NULL,
	"sizes" text[] DEFAULT '{}' NOT NULL,
	"furnishing" text[] DEFAULT '{}' NOT NULL,
	"localities" text[] DEFAULT '{}' NOT NULL,
	"flatmate_note" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_attachment" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "block" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid,
	"blocked_phone_hash" text,
	"known_id" uuid NOT NULL,
	"known_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "block_once" UNIQUE("blocker_id","known_id")
);
--> statement-breakpoint
CREATE TABLE "report" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reported_user_id" uuid NOT NULL,
	"reported_phone_hash" text,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"snapshot" jsonb NOT NULL,
	"follow_up" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	"outcome" text
);
--> statement-breakpoint
CREATE TABLE "suspension" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"phone_hash" text,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "suspension_by_phone_hash" UNIQUE("phone_hash")
);
--> statement-breakpoint
CREATE TABLE "user" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"phone_hash" text,
	"name" text DEFAULT '' NOT NULL,
	"dob" date,
	"role" text DEFAULT 'seeker' NOT NULL,
	"gender" text,
	"locality" text,
	"workplace" jsonb,
	"muted_pushes" text[] DEFAULT '{}' NOT NULL,
	"last_active_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "user_phone_unique" UNIQUE("phone"),
	CONSTRAINT "user_id_role" UNIQUE("id","role")
);
--> statement-breakpoint
ALTER TABLE "area_request" ADD CONSTRAINT "area_request_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "birth_date_try" ADD CONSTRAINT "birth_date_try_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_token" ADD CONSTRAINT "device_token_session_hash_session_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."session"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session" ADD CONSTRAINT "session_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation" ADD CONSTRAINT "conversation_listing_id_listing_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listing"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation" ADD CONSTRAINT "conversation_group_id_flatmate_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."flatmate_group"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation" ADD CONSTRAINT "conversation_started_by_user_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."user"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message" ADD CONSTRAINT "message_conversation_id_conversation_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversation"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message" ADD CONSTRAINT "message_sender_id_user_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."user"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participant" ADD CONSTRAINT "participant_conversation_id_conversation_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversation"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participant" ADD CONSTRAINT "participant_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flatmate_dismissal" ADD CONSTRAINT "flatmate_dismissal_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flatmate_dismissal" ADD CONSTRAINT "flatmate_dismissal_dismissed_id_user_id_fk" FOREIGN KEY ("dismissed_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_candidate" ADD CONSTRAINT "group_candidate_group_id_flatmate_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."flatmate_group"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_candidate" ADD CONSTRAINT "group_candidate_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_candidate" ADD CONSTRAINT "group_candidate_invited_by_user_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_link" ADD CONSTRAINT "group_link_member_fk" FOREIGN KEY ("group_id","shared_by") REFERENCES "public"."group_member"("group_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_member" ADD CONSTRAINT "group_member_group_id_flatmate_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."flatmate_group"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_member" ADD CONSTRAINT "group_member_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expiry_warning" ADD CONSTRAINT "expiry_warning_listing_id_listing_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listing"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing" ADD CONSTRAINT "listing_owner" FOREIGN KEY ("owner_id","owner_role") REFERENCES "public"."user"("id","role") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "public_pin" ADD CONSTRAINT "public_pin_owner_id_user_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match" ADD CONSTRAINT "match_listing_id_listing_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listing"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match" ADD CONSTRAINT "match_seeker_id_user_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_listing" ADD CONSTRAINT "former_listing_id_listing_id_fk" FOREIGN KEY ("id") REFERENCES "public"."listing"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_mark" ADD CONSTRAINT "news_mark_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiet_hour" ADD CONSTRAINT "quiet_hour_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo" ADD CONSTRAINT "photo_listing_id_listing_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listing"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved" ADD CONSTRAINT "saved_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved" ADD CONSTRAINT "saved_owner_id_user_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_search" ADD CONSTRAINT "former_search_id_search_profile_user_id_fk" FOREIGN KEY ("id") REFERENCES "public"."search_profile"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_profile" ADD CONSTRAINT "search_profile_user_id_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "block" ADD CONSTRAINT "block_blocker_id_user_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "block" ADD CONSTRAINT "block_blocked_id_user_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."user"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report" ADD CONSTRAINT "report_reporter_id_user_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."user"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "session_by_user" ON "session" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_code_by_phone" ON "sign_in_code" USING btree ("phone_hash","created_at");--> statement-breakpoint
CREATE INDEX "sign_in_code_by_address" ON "sign_in_code" USING btree ("address_hash","created_at");--> statement-breakpoint
CREATE INDEX "conversation_by_listing" ON "conversation" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "conversation_by_group" ON "conversation" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "conversation_by_starter" ON "conversation" USING btree ("started_by","created_at");--> statement-breakpoint
CREATE INDEX "participant_by_user" ON "participant" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "flatmate_dismissal_by_dismissed" ON "flatmate_dismissal" USING btree ("dismissed_id");--> statement-breakpoint
CREATE INDEX "group_candidate_by_user" ON "group_candidate" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "group_candidate_by_inviter" ON "group_candidate" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "group_link_by_member" ON "group_link" USING btree ("group_id","shared_by");--> statement-breakpoint
CREATE INDEX "group_member_by_user" ON "group_member" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "listing_by_owner" ON "listing" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "listing_by_confirmation" ON "listing" USING btree ("last_confirmed_at") WHERE status = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "listing_no_duplicate" ON "listing" USING btree ("dedup_hash") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listing_by_flat" ON "listing" USING btree ("flat_id") WHERE flat_id is not null;--> statement-breakpoint
CREATE INDEX "match_by_seeker" ON "match" USING btree ("seeker_id");--> statement-breakpoint
CREATE INDEX "dismissal_by_seeker" ON "match" USING btree ("seeker_id") WHERE dismissed_by <> '{}';--> statement-breakpoint
CREATE INDEX "dismissal_by_listing" ON "match" USING btree ("listing_id") WHERE dismissed_by <> '{}';--> statement-breakpoint
CREATE INDEX "former_listing_by_rent" ON "former_listing" USING btree ("rent","held_from");--> statement-breakpoint
CREATE INDEX "quiet_hour_by_end" ON "quiet_hour" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "photo_by_listing" ON "photo" USING btree ("listing_id","position","id");--> statement-breakpoint
CREATE INDEX "saved_by_owner" ON "saved" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "search_by_choices" ON "search_profile" USING gin (coalesce(nullif("localities", '{}'), '{any}'),coalesce(nullif("types", '{}'), '{any}'),coalesce(nullif("sizes", '{}'), '{any}')) WITH (fastupdate=false) WHERE active;--> statement-breakpoint
CREATE INDEX "search_by_change" ON "search_profile" USING btree ("score_changed_at","user_id","budget_max",coalesce("move_in", '-infinity')) WHERE active;--> statement-breakpoint
CREATE INDEX "block_pair" ON "block" USING btree ("blocker_id","blocked_id");--> statement-breakpoint
CREATE INDEX "block_by_blocked" ON "block" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "block_by_phone_hash" ON "block" USING btree ("blocked_phone_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "report_open_once" ON "report" USING btree ("target_id","reporter_id") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "report_by_reporter" ON "report" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "report_by_reported_user" ON "report" USING btree ("reported_user_id");--> statement-breakpoint
CREATE INDEX "user_by_phone_hash" ON "user" USING btree ("phone_hash");