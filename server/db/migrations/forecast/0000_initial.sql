CREATE TABLE "outlooks" (
	"cell" text PRIMARY KEY NOT NULL,
	"body" "bytea" NOT NULL,
	"blended_at" timestamp with time zone NOT NULL,
	"ask_again_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "site_readings" (
	"network" text PRIMARY KEY NOT NULL,
	"readings" json NOT NULL
);
--> statement-breakpoint
CREATE INDEX "outlooks_blended_at_index" ON "outlooks" USING btree ("blended_at");