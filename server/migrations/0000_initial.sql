CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "character_parts" (
	"hanzi" text NOT NULL,
	"lesson_id" uuid NOT NULL,
	"parts" json NOT NULL,
	CONSTRAINT "character_parts_pk" PRIMARY KEY("hanzi","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "characters" (
	"hanzi" text PRIMARY KEY NOT NULL,
	"strokes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_loads" (
	"fingerprint" text PRIMARY KEY NOT NULL,
	"problem_count" integer NOT NULL,
	"loaded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lesson_versions" (
	"lesson_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"content" json NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	CONSTRAINT "lesson_versions_pk" PRIMARY KEY("lesson_id","version")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source_key" text,
	"source_hash" text,
	"edited_at" timestamp with time zone,
	"level_id" integer NOT NULL,
	"position" integer NOT NULL,
	"is_moved" boolean DEFAULT false NOT NULL,
	"title" text NOT NULL,
	"traditional_title" text NOT NULL,
	"skill" text NOT NULL,
	"unit_number" integer NOT NULL,
	"unit_title" text NOT NULL,
	"preview_words" jsonb NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "levels" (
	"id" integer PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"is_finished" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recordings" (
	"key" text PRIMARY KEY NOT NULL,
	"file_name" text NOT NULL,
	"duration_sec" double precision NOT NULL,
	"byte_count" integer NOT NULL,
	"cues" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"source_path" text
);
--> statement-breakpoint
CREATE TABLE "sentence_words" (
	"lesson_id" uuid NOT NULL,
	"sentence_id" uuid NOT NULL,
	"word_id" uuid NOT NULL,
	"example_rank" integer NOT NULL,
	CONSTRAINT "sentence_words_pk" PRIMARY KEY("lesson_id","sentence_id","word_id")
);
--> statement-breakpoint
CREATE TABLE "sentences" (
	"lesson_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"tokens" json NOT NULL,
	"spanish" text NOT NULL,
	CONSTRAINT "sentences_pk" PRIMARY KEY("lesson_id","id")
);
--> statement-breakpoint
CREATE TABLE "words" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source_key" text,
	"source_hash" text,
	"edited_at" timestamp with time zone,
	"simplified" text NOT NULL,
	"traditional" text NOT NULL,
	"pinyin_numbered" text NOT NULL,
	"zhuyin" text NOT NULL,
	"spanish_meanings" jsonb NOT NULL,
	"part_of_speech" text NOT NULL,
	"measure_words" jsonb NOT NULL,
	"explanation" jsonb NOT NULL,
	"synonym_ids" jsonb NOT NULL,
	"level_id" integer,
	"course_order" integer NOT NULL,
	"video_id" uuid,
	"published" boolean DEFAULT true NOT NULL,
	CONSTRAINT "words_video_id_unique" UNIQUE("video_id")
);
--> statement-breakpoint
CREATE TABLE "diplomas" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"user_id" uuid NOT NULL,
	"level_id" integer NOT NULL,
	"full_name" text NOT NULL,
	"average" integer NOT NULL,
	"exam_score" integer NOT NULL,
	"section_scores" jsonb NOT NULL,
	"file_name" text NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "diplomas_serial_unique" UNIQUE("serial"),
	CONSTRAINT "diplomas_user_level_unique" UNIQUE("user_id","level_id")
);
--> statement-breakpoint
CREATE TABLE "document_revisions" (
	"kind" text NOT NULL,
	"document_id" text NOT NULL,
	"revision" integer NOT NULL,
	"action" text NOT NULL,
	"content" jsonb NOT NULL,
	"changes" jsonb NOT NULL,
	"note" text NOT NULL,
	"review_status" text NOT NULL,
	"editor_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "document_revisions_pk" PRIMARY KEY("kind","document_id","revision")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"kind" text NOT NULL,
	"document_id" text NOT NULL,
	"revision" integer NOT NULL,
	"draft" jsonb,
	"review_status" text NOT NULL,
	"source_hash" text,
	CONSTRAINT "documents_pk" PRIMARY KEY("kind","document_id")
);
--> statement-breakpoint
CREATE TABLE "entitlement_periods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	"source_id" text,
	"status" text NOT NULL,
	"plan" text,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exam_sittings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"level_id" integer NOT NULL,
	"tasks" json NOT NULL,
	"answers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"grade" jsonb
);
--> statement-breakpoint
CREATE TABLE "ranking_buckets" (
	"board" text NOT NULL,
	"depth" integer NOT NULL,
	"start_key" bigint NOT NULL,
	"entry_count" integer NOT NULL,
	CONSTRAINT "ranking_buckets_pk" PRIMARY KEY("board","depth","start_key")
);
--> statement-breakpoint
CREATE TABLE "ranking_entries" (
	"user_id" uuid NOT NULL,
	"board" text NOT NULL,
	"score" integer NOT NULL,
	"reached_at" timestamp with time zone NOT NULL,
	"sort_key" bigint NOT NULL,
	CONSTRAINT "ranking_entries_pk" PRIMARY KEY("user_id","board")
);
--> statement-breakpoint
CREATE TABLE "pronunciation_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"target_text" text NOT NULL,
	"file_name" text NOT NULL,
	"syllable_scores" json NOT NULL,
	"overall" integer NOT NULL,
	"user_pitch" json NOT NULL,
	"native_pitch" json NOT NULL,
	"native_pitch_source" text NOT NULL,
	"coach_text" text NOT NULL,
	"corrections" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"proof" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"will_renew" boolean NOT NULL,
	"management_url" text,
	"next_check_at" timestamp with time zone NOT NULL,
	"last_check_error" text
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"category" text NOT NULL,
	"comment" text NOT NULL,
	"lesson_id" uuid,
	"task_id" uuid,
	"word_id" uuid,
	"hanzi" text,
	"recording_key" text,
	"status" text DEFAULT 'open' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_recordingKey_unique" UNIQUE("recording_key")
);
--> statement-breakpoint
CREATE TABLE "renders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subject_id" uuid NOT NULL,
	"editor_id" uuid,
	"updated_at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"progress" double precision DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"sources" jsonb NOT NULL,
	"output" jsonb,
	"waveform" json DEFAULT '[]'::json NOT NULL,
	"spanish_end_sec" double precision DEFAULT 0 NOT NULL,
	"cues" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"recording" jsonb,
	"imported_recording" jsonb,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "takes" (
	"subject_id" uuid NOT NULL,
	"editor_id" uuid,
	"updated_at" timestamp with time zone NOT NULL,
	"part" text NOT NULL,
	"source" jsonb NOT NULL,
	CONSTRAINT "takes_pk" PRIMARY KEY("subject_id","part")
);
--> statement-breakpoint
CREATE TABLE "facts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"word_id" uuid,
	"fact" jsonb NOT NULL,
	CONSTRAINT "facts_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "handwriting_attempts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"hanzi" text NOT NULL,
	"stroke_results" boolean[] NOT NULL,
	"score" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "handwriting_attempts_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "learner_summaries" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"longest_streak_days" integer NOT NULL,
	"totals" jsonb NOT NULL,
	"badges" jsonb NOT NULL,
	"celebrated_rewards" jsonb NOT NULL,
	CONSTRAINT "learner_summaries_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "lesson_progress" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"lesson_id" uuid NOT NULL,
	"level_id" integer NOT NULL,
	"status" text NOT NULL,
	"best_score" integer NOT NULL,
	"has_passed_speech" boolean NOT NULL,
	"completed_at" timestamp with time zone,
	"last_studied_at" timestamp with time zone NOT NULL,
	CONSTRAINT "lesson_progress_pk" PRIMARY KEY("user_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "practice_records" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"key" text NOT NULL,
	"record" jsonb NOT NULL,
	CONSTRAINT "practice_records_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "review_cards" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"word_id" uuid NOT NULL,
	"first_due_at" timestamp with time zone NOT NULL,
	"ease" numeric(6, 2) NOT NULL,
	"interval_days" integer NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"reps" integer NOT NULL,
	"lapses" integer NOT NULL,
	"last_rating_id" uuid,
	CONSTRAINT "review_cards_pk" PRIMARY KEY("user_id","word_id")
);
--> statement-breakpoint
CREATE TABLE "study_days" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"date" date NOT NULL,
	"xp" integer NOT NULL,
	CONSTRAINT "study_days_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "xp_events" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"source" text NOT NULL,
	"lesson_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	CONSTRAINT "xp_events_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"role" text DEFAULT 'learner' NOT NULL,
	"display_name" text,
	"country" text,
	"start_level" integer DEFAULT 1 NOT NULL,
	"script" text DEFAULT 'simplified' NOT NULL,
	"phonetic" text DEFAULT 'pinyin' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"reminder_time" text,
	"reminders_on" boolean DEFAULT false NOT NULL,
	"shows_reading" boolean DEFAULT true NOT NULL,
	"shows_translation" boolean DEFAULT true NOT NULL,
	"fades_reading" boolean DEFAULT false NOT NULL,
	"autoplays_audio" boolean DEFAULT true NOT NULL,
	"preference_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"xp" integer DEFAULT 0 NOT NULL,
	"streak_days" integer DEFAULT 0 NOT NULL,
	"last_study_date" date,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "character_parts" ADD CONSTRAINT "character_parts_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_versions" ADD CONSTRAINT "lesson_versions_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_level_id_levels_id_fk" FOREIGN KEY ("level_id") REFERENCES "public"."levels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sentence_words" ADD CONSTRAINT "sentence_words_word_id_words_id_fk" FOREIGN KEY ("word_id") REFERENCES "public"."words"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sentence_words" ADD CONSTRAINT "sentence_words_sentence_fk" FOREIGN KEY ("lesson_id","sentence_id") REFERENCES "public"."sentences"("lesson_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sentences" ADD CONSTRAINT "sentences_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "words" ADD CONSTRAINT "words_level_id_levels_id_fk" FOREIGN KEY ("level_id") REFERENCES "public"."levels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diplomas" ADD CONSTRAINT "diplomas_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_revisions" ADD CONSTRAINT "document_revisions_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlement_periods" ADD CONSTRAINT "entitlement_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_sittings" ADD CONSTRAINT "exam_sittings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ranking_entries" ADD CONSTRAINT "ranking_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pronunciation_attempts" ADD CONSTRAINT "pronunciation_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_word_id_words_id_fk" FOREIGN KEY ("word_id") REFERENCES "public"."words"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "takes" ADD CONSTRAINT "takes_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facts" ADD CONSTRAINT "facts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handwriting_attempts" ADD CONSTRAINT "handwriting_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "learner_summaries" ADD CONSTRAINT "learner_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_records" ADD CONSTRAINT "practice_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_cards" ADD CONSTRAINT "review_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_days" ADD CONSTRAINT "study_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "xp_events" ADD CONSTRAINT "xp_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "lessons_level_index" ON "lessons" USING btree ("level_id","published","position");--> statement-breakpoint
CREATE INDEX "sentence_words_word_index" ON "sentence_words" USING btree ("word_id","example_rank");--> statement-breakpoint
CREATE INDEX "sentences_id_index" ON "sentences" USING btree ("id");--> statement-breakpoint
CREATE INDEX "words_level_index" ON "words" USING btree ("level_id","course_order");--> statement-breakpoint
CREATE INDEX "document_revisions_editor_index" ON "document_revisions" USING btree ("editor_id");--> statement-breakpoint
CREATE INDEX "entitlement_periods_user_index" ON "entitlement_periods" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "exam_sittings_user_index" ON "exam_sittings" USING btree ("user_id","level_id","started_at");--> statement-breakpoint
CREATE INDEX "ranking_entries_order_index" ON "ranking_entries" USING btree ("board","sort_key","reached_at","user_id");--> statement-breakpoint
CREATE INDEX "pronunciation_attempts_user_index" ON "pronunciation_attempts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "subscriptions_user_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_status_index" ON "reports" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "reports_user_index" ON "reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "renders_subject_index" ON "renders" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "facts_word_index" ON "facts" USING btree ("user_id","word_id") WHERE word_id is not null;--> statement-breakpoint
CREATE INDEX "lesson_progress_revision_index" ON "lesson_progress" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "practice_records_revision_index" ON "practice_records" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "review_cards_revision_index" ON "review_cards" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "study_days_revision_index" ON "study_days" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "xp_events_time_index" ON "xp_events" USING btree ("user_id","created_at");