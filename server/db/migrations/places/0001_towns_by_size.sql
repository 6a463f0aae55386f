CREATE INDEX "towns_by_population" ON "towns" USING btree ("population");--> statement-breakpoint
ALTER TABLE "towns" DROP COLUMN "time_zone";