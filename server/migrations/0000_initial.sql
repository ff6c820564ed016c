CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"time_zone" text NOT NULL,
	"language" text NOT NULL,
	"free_solve_count" integer DEFAULT 0 NOT NULL,
	"quota_resets_at" timestamp (3) with time zone,
	"quota_time_zone" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "path_items" (
	"profile_id" uuid NOT NULL,
	"topic_id" text NOT NULL,
	"state" text NOT NULL,
	"practice_correct" integer DEFAULT 0 NOT NULL,
	"priority" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "path_items_profile_id_topic_id_pk" PRIMARY KEY("profile_id","topic_id")
);
--> statement-breakpoint
CREATE TABLE "practice_problems" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"topic_id" text NOT NULL,
	"language" text NOT NULL,
	"source" text NOT NULL,
	"text" text NOT NULL,
	"svg" text,
	"hints" text[] NOT NULL,
	"answer_values" text[] NOT NULL,
	"revealed_hint_count" integer DEFAULT 0 NOT NULL,
	"is_attempted" boolean DEFAULT false NOT NULL,
	"is_correct" boolean DEFAULT false NOT NULL,
	"session_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"regions" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "problems" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"input_kind" text NOT NULL,
	"source_text" text NOT NULL,
	"folded_text" text GENERATED ALWAYS AS (lower(translate(source_text, '−×÷（）＝＋ ', '-*/()=+'))) STORED,
	"photo_id" uuid,
	"page_index" integer,
	"request_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"first_name" text NOT NULL,
	"grade" text NOT NULL,
	"language" text NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"pin_hash" text NOT NULL,
	"failed_pin_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"confirmation_sent_at" timestamp (3) with time zone,
	"confirmed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "safety_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"session_id" uuid,
	"level" text NOT NULL,
	"shown_at" timestamp (3) with time zone NOT NULL,
	"closed_reason" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"problem_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"language" text NOT NULL,
	"grade" text NOT NULL,
	"status" text DEFAULT 'solving' NOT NULL,
	"failure_code" text,
	"attempt" integer DEFAULT 1 NOT NULL,
	"deadline_at" timestamp (3) with time zone NOT NULL,
	"quota_period_end" timestamp (3) with time zone,
	"corrected_session_id" uuid,
	"subject" text,
	"topic_ids" text[] DEFAULT '{}' NOT NULL,
	"problem_svg" text,
	"answer" jsonb,
	"answer_svg" text,
	"current_step" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "sessions_problemId_unique" UNIQUE("problem_id")
);
--> statement-breakpoint
CREATE TABLE "step_reports" (
	"step_id" uuid PRIMARY KEY NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"title" text NOT NULL,
	"narration" text NOT NULL,
	"explanation" text NOT NULL,
	"board_markup" text NOT NULL,
	"board_text" text,
	"board_svg" text,
	"board_description" text NOT NULL,
	"diagram_svg" text,
	"diagram_description" text,
	"code" jsonb,
	"verification" text NOT NULL,
	CONSTRAINT "steps_session_id_index_unique" UNIQUE("session_id","index")
);
--> statement-breakpoint
CREATE TABLE "tutor_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "speech_clips" (
	"profile_id" uuid NOT NULL,
	"text_hash" text NOT NULL,
	"audio" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "speech_clips_profile_id_text_hash_pk" PRIMARY KEY("profile_id","text_hash")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"account_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"auto_renews" boolean NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"scope" text NOT NULL,
	"account_id" uuid NOT NULL,
	"account_token_id" uuid,
	"profile_id" uuid,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "access_tokens_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "link_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "link_tokens_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "video_search_counts" (
	"quota_date" date PRIMARY KEY NOT NULL,
	"search_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "video_searches" (
	"topic_id" text NOT NULL,
	"language" text NOT NULL,
	"videos" jsonb NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "video_searches_topic_id_language_pk" PRIMARY KEY("topic_id","language")
);
--> statement-breakpoint
ALTER TABLE "path_items" ADD CONSTRAINT "path_items_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_problems" ADD CONSTRAINT "practice_problems_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_problems" ADD CONSTRAINT "practice_problems_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problems" ADD CONSTRAINT "problems_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problems" ADD CONSTRAINT "problems_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_events" ADD CONSTRAINT "safety_events_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_events" ADD CONSTRAINT "safety_events_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_problem_id_problems_id_fk" FOREIGN KEY ("problem_id") REFERENCES "public"."problems"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_corrected_session_id_sessions_id_fk" FOREIGN KEY ("corrected_session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "step_reports" ADD CONSTRAINT "step_reports_step_id_steps_id_fk" FOREIGN KEY ("step_id") REFERENCES "public"."steps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "steps" ADD CONSTRAINT "steps_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutor_replies" ADD CONSTRAINT "tutor_replies_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "speech_clips" ADD CONSTRAINT "speech_clips_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_account_token_id_access_tokens_id_fk" FOREIGN KEY ("account_token_id") REFERENCES "public"."access_tokens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_tokens" ADD CONSTRAINT "link_tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_tokens" ADD CONSTRAINT "link_tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "practice_problems_profile_id_topic_id_created_at_index" ON "practice_problems" USING btree ("profile_id","topic_id","created_at");--> statement-breakpoint
CREATE INDEX "practice_problems_session_id_index" ON "practice_problems" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "photos_profile_id_index" ON "photos" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "photos_created_at_index" ON "photos" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "problems_profile_id_request_id_index" ON "problems" USING btree ("profile_id","request_id");--> statement-breakpoint
CREATE INDEX "problems_photo_id_index" ON "problems" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "profiles_account_id_index" ON "profiles" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "safety_events_profile_id_shown_at_index" ON "safety_events" USING btree ("profile_id","shown_at");--> statement-breakpoint
CREATE INDEX "safety_events_session_id_index" ON "safety_events" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_profile_id_created_at_id_index" ON "sessions" USING btree ("profile_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sessions_deadline_at_index" ON "sessions" USING btree ("deadline_at") WHERE "sessions"."status" = 'solving';--> statement-breakpoint
CREATE INDEX "sessions_corrected_session_id_index" ON "sessions" USING btree ("corrected_session_id") WHERE "sessions"."corrected_session_id" is not null;--> statement-breakpoint
CREATE INDEX "tutor_replies_session_id_index" ON "tutor_replies" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "speech_clips_created_at_index" ON "speech_clips" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "subscriptions_account_id_index" ON "subscriptions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "access_tokens_account_id_index" ON "access_tokens" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "access_tokens_account_token_id_index" ON "access_tokens" USING btree ("account_token_id");--> statement-breakpoint
CREATE INDEX "access_tokens_profile_id_index" ON "access_tokens" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "link_tokens_account_id_index" ON "link_tokens" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "link_tokens_profile_id_index" ON "link_tokens" USING btree ("profile_id");