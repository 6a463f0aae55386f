CREATE TABLE "data_set" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_budgets" (
	"agency" text PRIMARY KEY NOT NULL,
	"tokens" double precision NOT NULL,
	"counted_at" timestamp with time zone NOT NULL,
	"paused_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "feed_health" (
	"feed" text PRIMARY KEY NOT NULL,
	"last_success_at" timestamp with time zone,
	"last_error_at" timestamp with time zone,
	"last_error" text
);
--> statement-breakpoint
CREATE TABLE "feed_replies" (
	"url" text PRIMARY KEY NOT NULL,
	"body" "bytea",
	"etag" text,
	"last_modified" text,
	"fresh_until" timestamp with time zone,
	"asked_at" timestamp with time zone NOT NULL,
	"failure" jsonb,
	"failures_in_a_row" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone,
	"leased_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"started_at" timestamp with time zone NOT NULL
);
