ALTER TABLE places
  DROP CONSTRAINT places_kind_check,
  ADD CONSTRAINT places_kind_check
    CHECK (kind IN ('city', 'municipality', 'province', 'region', 'locality'));
