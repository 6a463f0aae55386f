CREATE SCHEMA "grid_runs";
--> statement-breakpoint
CREATE TABLE "grid_series" (
	"run_id" text PRIMARY KEY NOT NULL,
	"product" text NOT NULL,
	"edition" text NOT NULL,
	"run_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"geometry" jsonb NOT NULL,
	"variables" jsonb NOT NULL,
	"steps" jsonb NOT NULL,
	"cells_per_chunk" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "grid_steps" (
	"id" text PRIMARY KEY NOT NULL,
	"sequence" bigserial NOT NULL,
	"run_id" text NOT NULL,
	"product" text NOT NULL,
	"edition" text NOT NULL,
	"run_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"geometry" jsonb NOT NULL,
	"valid_at" timestamp with time zone NOT NULL,
	"stored_at" timestamp with time zone NOT NULL,
	"planes" jsonb NOT NULL,
	"staged" jsonb NOT NULL,
	"staged_on" text,
	"has_ground" boolean NOT NULL
);
