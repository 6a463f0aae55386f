CREATE TABLE "fires" (
	"id" text PRIMARY KEY NOT NULL,
	"incident" json NOT NULL,
	"perimeter" json,
	"growth" json NOT NULL,
	"status" json NOT NULL,
	"change" json,
	"active" boolean NOT NULL,
	"first_seen_at" timestamp with time zone NOT NULL,
	"missing_since" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "smoke_plumes" (
	"density" text NOT NULL,
	"observed_at" timestamp with time zone NOT NULL,
	"outline" json NOT NULL
);
