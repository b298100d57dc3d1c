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
CREATE TABLE "course_loads" (
	"fingerprint" text PRIMARY KEY NOT NULL,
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
	"course_order" integer NOT NULL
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
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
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
ALTER TABLE "lesson_versions" ADD CONSTRAINT "lesson_versions_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_level_id_levels_id_fk" FOREIGN KEY ("level_id") REFERENCES "public"."levels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sentence_words" ADD CONSTRAINT "sentence_words_word_id_words_id_fk" FOREIGN KEY ("word_id") REFERENCES "public"."words"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sentence_words" ADD CONSTRAINT "sentence_words_sentence_fk" FOREIGN KEY ("lesson_id","sentence_id") REFERENCES "public"."sentences"("lesson_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sentences" ADD CONSTRAINT "sentences_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "words" ADD CONSTRAINT "words_level_id_levels_id_fk" FOREIGN KEY ("level_id") REFERENCES "public"."levels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlement_periods" ADD CONSTRAINT "entitlement_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "lessons_level_index" ON "lessons" USING btree ("level_id","published","position");--> statement-breakpoint
CREATE INDEX "sentence_words_word_index" ON "sentence_words" USING btree ("word_id","example_rank");--> statement-breakpoint
CREATE INDEX "sentences_id_index" ON "sentences" USING btree ("id");--> statement-breakpoint
CREATE INDEX "words_level_index" ON "words" USING btree ("level_id","course_order");--> statement-breakpoint
CREATE INDEX "entitlement_periods_user_index" ON "entitlement_periods" USING btree ("user_id");